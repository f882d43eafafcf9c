// One import an icon: the package root would add a megabyte to the app.
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLaptop } from '@fortawesome/free-solid-svg-icons/faLaptop';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faShirt } from '@fortawesome/free-solid-svg-icons/faShirt';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { faTrainSubway } from '@fortawesome/free-solid-svg-icons/faTrainSubway';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';

export const icons = {
  attention: faCircleExclamation,
  bell: faBell,
  bin: faTrashCan,
  book: faBookOpen,
  calendar: faCalendarDays,
  check: faCheck,
  coins: faCoins,
  desk: faLaptop,
  document: faFileLines,
  down: faChevronDown,
  folder: faFolderOpen,
  gear: faGear,
  hand: faHand,
  heart: faHeart,
  home: faHouse,
  hourglass: faHourglassHalf,
  info: faCircleInfo,
  left: faChevronLeft,
  lock: faLock,
  medal: faMedal,
  moon: faMoon,
  mug: faMugHot,
  pause: faPause,
  phone: faMobileScreen,
  play: faPlay,
  right: faChevronRight,
  seedling: faSeedling,
  share: faArrowUpFromBracket,
  shirt: faShirt,
  stop: faStop,
  train: faTrainSubway,
  transfer: faRightLeft,
  voice: faVolumeHigh,
  voiceOff: faVolumeXmark,
};
