import { memo } from 'react';
import { View } from 'react-native';
import { itemStill } from '../../../character/thumbnails';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { wardrobe } from '../../../constants/wording/collection';
import Picture from '../../../drawing/Picture';

const STATUS_TONES = {
  worn: 'leaf',
  owned: 'leaf',
  affordable: 'coin',
  tooDear: 'inkMuted',
};

const Thumbnail = memo(({ item }) => (
  <View className="mb-1 overflow-hidden rounded-control bg-water-tint">
    <Picture {...itemStill(item)} size={72} />
  </View>
));

const ItemTile = ({ item, standing, onPress }) => {
  const isWorn = standing === 'worn';
  const isOwned = isWorn || standing === 'owned';
  const price = !isOwned && wardrobe.price(item.price);
  const status = wardrobe.standings[standing];

  return (
    <Card
      label={[item.name, price, status].filter(Boolean).join(' ')}
      disabled={standing === 'tooDear'}
      className={`grow items-center border-2 py-2 ${
        isWorn ? 'border-leaf-bright' : 'border-card'
      }`}
      onPress={onPress}
    >
      <Thumbnail item={item} />
      <AppText variant="label">{item.name}</AppText>
      <View className="min-h-5 flex-row flex-wrap items-center justify-center gap-x-1">
        <Icon
          icon={isOwned ? icons.check : icons.coins}
          tone={isOwned ? 'leaf' : 'coinBright'}
          size={12}
        />
        {price && (
          <AppText variant="caption" tone="inkSoft">
            {price}
          </AppText>
        )}
      </View>
      <Phrases isCentered variant="tiny" tone={STATUS_TONES[standing]}>
        {status}
      </Phrases>
    </Card>
  );
};

export default ItemTile;
