import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Phrases from '../../../components/ui/Phrases';
import Section from '../../../components/ui/Section';
import { useTapHold } from '../../../components/ui/tapGuard';
import Touchable from '../../../components/ui/Touchable';
import { settingsWords } from '../../../constants/wording/settings';
import { moveNameOf, moves } from '../../../content/moves';
import { useActions, useSelected } from '../../../context/AppContext';
import { selectSettings } from '../../../store/selectors';

const RestedMoves = ({ onSaveResult }) => {
  const { toggleRested } = useActions();
  const { restedMoves } = useSelected(selectSettings);
  const rested = Object.keys(moves).filter(move => restedMoves.includes(move));

  // Bringing one back slides the next row under the finger.
  useTapHold(rested.length);

  return (
    rested.length > 0 && (
      <Section title={settingsWords.restedTitle}>
        <Card className="px-4 py-1">
          {rested.map(move => (
            <Touchable
              key={move}
              label={`${moveNameOf(move)} ${settingsWords.unrest}`}
              className="flex-row flex-wrap items-center justify-between gap-x-3 py-2"
              onPress={() => onSaveResult(toggleRested(move))}
            >
              <Phrases variant="strong" className="shrink">
                {moveNameOf(move)}
              </Phrases>
              <View className="rounded-full bg-leaf-tint px-3 py-1">
                <AppText variant="label" tone="leaf">
                  {settingsWords.unrest}
                </AppText>
              </View>
            </Touchable>
          ))}
        </Card>
      </Section>
    )
  );
};

export default RestedMoves;
