import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Section from '../../../components/ui/Section';
import { recordWords } from '../../../constants/wording/collection';
import { categoryById, routineById } from '../../../content/routines';
import { paints } from '../../../drawing/paints';
import { countBy } from '../../../utils/lists';

const COLORS = {
  reset: paints.pine,
  neck: paints.lime,
  shoulders: paints.orange,
  posture: paints.sky,
  rest: paints.violet,
  habit: paints.pink,
  eyeLevel: paints.yellow,
  other: paints.stone,
};

const areaOf = ({ kind, routineId }) =>
  kind === 'eyeLevel' ? kind : routineById(routineId)?.category ?? 'other';

const nameOf = area =>
  categoryById(area)?.title ?? recordWords.otherAreas[area];

const AreaShares = ({ sessions }) => {
  const counts = countBy(sessions, areaOf);
  const areas = Object.keys(COLORS).filter(area => area in counts);
  return (
    <Section title={recordWords.areasTitle}>
      <Card className="gap-3 p-4">
        <View className="h-5 flex-row gap-0.5 overflow-hidden rounded-full">
          {areas.map(area => (
            <View
              key={area}
              style={{ flex: counts[area], backgroundColor: COLORS[area] }}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {areas.map(area => (
            <View key={area} className="flex-row items-center gap-1.5">
              <View
                className="h-3 w-3 rounded-full"
                style={{ backgroundColor: COLORS[area] }}
              />
              <AppText variant="caption">{`${nameOf(area)} ${recordWords.times(
                counts[area],
              )}`}</AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
};

export default AreaShares;
