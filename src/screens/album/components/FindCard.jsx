import FindArt from '../../../components/rewards/FindArt';
import Inset from '../../../components/rewards/Inset';
import Lettering from '../../../components/rewards/Lettering';
import ShareCard, { useCardUnit } from '../../../components/rewards/ShareCard';
import { inks } from '../../../constants/tokens';
import { album } from '../../../constants/wording/album';
import { dates } from '../../../constants/wording/common';
import { contentOf, seasonOfFind } from '../../../content/finds';
import { useLook } from '../../../hooks/useLook';
import { SEASON_TINTS } from '../../../scenery/finds';
import {
  findSceneShapes,
  SUBJECT_BOX,
  WORDS_BOX,
} from '../../../scenery/findScene';

const FindCard = ({ entry, ref }) => {
  const { stage, outfit } = useLook();
  const unit = useCardUnit();
  const { name, reading, line } = contentOf(entry);
  const occasion = album.occasions[entry.kind][entry.meeting];
  const detail = `${occasion}・${dates.full(entry.dates.at(-1))}`;

  return (
    <ShareCard
      ref={ref}
      title={name}
      detail={detail}
      label={`${reading ?? name} ${line} ${detail}`}
      sky={[SEASON_TINTS[seasonOfFind(entry)].ground, inks.cream]}
      shapes={findSceneShapes(stage, outfit)}
    >
      <Inset box={WORDS_BOX} unit={unit}>
        {reading && <Lettering size={16 * unit}>{reading}</Lettering>}
        <Lettering size={12.5 * unit} tone="inkSoft">
          {line}
        </Lettering>
      </Inset>
      <Inset box={SUBJECT_BOX} unit={unit}>
        <FindArt find={entry} size={SUBJECT_BOX[2] * unit} />
      </Inset>
    </ShareCard>
  );
};

export default FindCard;
