import FindPicture from '../../../components/rewards/FindPicture';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Phrases from '../../../components/ui/Phrases';
import PictureRow from '../../../components/ui/PictureRow';
import { album } from '../../../constants/wording/album';
import { dates } from '../../../constants/wording/common';
import { contentOf } from '../../../content/finds';

/** Each of a find's dates, with that day's picture and words. */
const Memories = ({ entry }) =>
  entry.dates.map((date, meeting) => {
    const find = { ...entry, meeting };
    const { reading, line, reply } = contentOf(find);
    return (
      <Card key={meeting} className="gap-1 p-4">
        <PictureRow
          picture={<FindPicture find={find} size={56} />}
          title={album.occasions[entry.kind][meeting]}
          detail={dates.short(date)}
        />
        {reading && <Phrases variant="strong">{reading}</Phrases>}
        <Phrases className="pt-1">{line}</Phrases>
        {reply && <AppText tone="leaf">{album.quote(reply)}</AppText>}
      </Card>
    );
  });

export default Memories;
