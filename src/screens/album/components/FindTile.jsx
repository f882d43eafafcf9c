import FindPicture from '../../../components/rewards/FindPicture';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import { album } from '../../../constants/wording/album';
import { dates } from '../../../constants/wording/common';
import { contentOf, monthsOf, seasonOfFind } from '../../../content/finds';

const FindTile = ({ entry, pictureSize, onPress }) => {
  const { kind, meeting, isFound } = entry;
  // A season's name is spelt down its picture, so its reading goes below.
  const { name, reading = name } = contentOf(entry);
  const [title, detail] = isFound
    ? [reading, dates.short(entry.dates[0])]
    : [album.seasons[seasonOfFind(entry)], album.months(monthsOf(entry))];
  const bond = isFound && kind === 'visitor' && album.bonds[meeting];
  const spoken = isFound
    ? [name !== title && [...name].join(' '), title, detail, bond]
    : [title, detail, album.unknown];

  return (
    <Card
      label={spoken.filter(Boolean).join(' ')}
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
