import html2canvas from 'html2canvas-pro';
import { SHARED_CARD_PIXELS } from '../../src/constants/tokens';
import { setTextScale } from '../web/windowDimensions';
import { pressBack } from '../web/backHandler';
import { browserFiles } from './browserFiles';
import { browserStorage as storage } from './browserStorage';
import { browserVoice } from './browserVoice';
import { readPlainRecords, writePlainRecords } from './plainRecords';
import { createStandInDevice, localClock } from './standInDevice';

const capture = async view =>
  (
    await html2canvas(view, {
      scale: SHARED_CARD_PIXELS / view.offsetWidth,
      logging: false,
    })
  ).toDataURL();

const clock = {
  ...localClock,
  now: () =>
    localClock.at(Date.now() + Number(sessionStorage.clockShiftMs ?? 0)),
};

/** The stand-in device on the browser's storage, with the preview's extra controls. */
export const createBrowserPhone = () => {
  const { device, phone } = createStandInDevice({
    storage,
    capture,
    clock,
    speaker: browserVoice,
    fileDialogs: browserFiles,
  });
  const { setPermission } = phone;

  // Like a phone's, the answer outlives a restart of the app.
  setPermission(sessionStorage.permission ?? 'granted');

  Object.assign(phone, {
    pressBack,
    setTextScale,
    now: clock.now,
    // As on a phone, the clock is set from outside the app.
    setClock: wall => {
      phone.setAppState('background');
      sessionStorage.clockShiftMs = wall ? Date.parse(wall) - Date.now() : 0;
      phone.setAppState('active');
    },
    records: () => readPlainRecords(device),
    load: records => writePlainRecords(storage, records),
    setPermission: answer =>
      setPermission((sessionStorage.permission = answer)),
  });
  return { device, phone };
};
