import FindPicture from '../../../components/rewards/FindPicture';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import { album } from '../../../constants/wording/album';
import { dates } from '../../../constants/wording/common';
import { contentOf, monthsOf, seasonOfFind } from '../../../content/finds';

// A season's name is in its picture, so its reading goes below.
const wordsOf = entry => {
  const { name, reading = name } = contentOf(entry);
  return entry.isFound
    ? [reading, dates.short(entry.dates[0])]
    : [album.seasons[seasonOfFind(entry)], album.months(monthsOf(entry))];
};

const FindTile = ({ entry, pictureSize, onPress }) => {
  const { kind, meeting, isFound } = entry;
  const [title, detail] = wordsOf(entry);
  const bond = isFound && kind === 'visitor' && album.bonds[meeting];

  return (
    <Card
      label={[title, detail, isFound ? bond : album.unknown]
        .filter(Boolean)
        .join(' ')}
      className="grow p-2"
      onPress={onPress}
    >
      <FindPicture find={entry} size={pictureSize} isHidden={!isFound} />
      <AppText
        variant="label"
        tone={isFound ? 'ink' : 'inkMuted'}
        className="pt-1 text-center"
      >
        {title}
      </AppText>
      <AppText variant="tiny" tone="inkSoft" className="text-center">
        {detail}
      </AppText>
      {bond && (
        <AppText variant="tiny" tone="petal" className="text-center">
          {bond}
        </AppText>
      )}
    </Card>
  );
};

export default FindTile;
