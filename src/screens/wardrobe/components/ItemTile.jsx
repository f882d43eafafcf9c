import { memo } from 'react';
import { itemStill } from '../../../character/thumbnails';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import { radii } from '../../../constants/tokens';
import { wardrobe } from '../../../constants/wording/collection';
import Picture from '../../../drawing/Picture';
import { WALL_COLOR } from '../../../scenery/fittingRoom';

const GROUND = { backgroundColor: WALL_COLOR, borderRadius: radii.control };

const TAGS = {
  worn: { tone: 'leaf', surface: 'bg-leaf-tint' },
  owned: { tone: 'leaf', surface: 'bg-card' },
  affordable: { tone: 'coin', surface: 'bg-coin-tint' },
  tooDear: { tone: 'inkMuted', surface: 'bg-card' },
};

const Thumbnail = memo(({ item }) => (
  <Picture {...itemStill(item)} height={88} style={GROUND} />
));

const ItemTile = ({ item, standing, onWear, onTry }) => {
  const isWorn = standing === 'worn';
  const isOwned = isWorn || standing === 'owned';
  const price = !isOwned && wardrobe.price(item.price);
  const status = wardrobe.standings[standing];
  const { tone, surface } = TAGS[standing];

  return (
    <Card
      label={[item.name, price, status].filter(Boolean).join(' ')}
      className={`grow justify-between gap-1 border-2 p-1.5 ${
        isWorn ? 'border-leaf-bright' : 'border-card'
      }`}
      onPress={() => (isOwned ? onWear(item) : onTry(item))}
    >
      <Thumbnail item={item} />
      <AppText variant="label" className="text-center">
        {item.name}
      </AppText>
      <AppText
        variant={isOwned ? 'tiny' : 'caption'}
        tone={tone}
        className={`overflow-hidden rounded-xl text-center ${
          isOwned ? 'py-1' : 'py-0.5'
        } ${surface}`}
      >
        {price || status}
      </AppText>
    </Card>
  );
};

export default memo(ItemTile);
