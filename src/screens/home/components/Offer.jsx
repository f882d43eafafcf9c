import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Phrases from '../../../components/ui/Phrases';
import { useTapHold } from '../../../components/ui/tapGuard';
import { common } from '../../../constants/wording/common';
import { offerWords } from '../../../constants/wording/settings';
import { useActions, useSelected } from '../../../context/AppContext';
import { selectSettings } from '../../../store/selectors';

/** What めぶまる says after the first session: reminders, and how to add the widget. */
const Offer = ({ onAccepted }) => {
  const { switchReminders, closeOffer } = useActions();
  const { remindersOn } = useSelected(selectSettings);
  useTapHold();

  const handleAccept = async () => {
    await switchReminders(true);
    closeOffer();
    onAccepted();
  };

  return (
    <>
      {!remindersOn && <Phrases isCentered>{offerWords.question}</Phrases>}
      <Phrases isCentered variant="tiny" tone="inkSoft">
        {offerWords.widget}
      </Phrases>
      <View className="mt-1 flex-row flex-wrap justify-center">
        {!remindersOn && (
          <Button
            kind="small"
            label={offerWords.accept}
            className="max-w-full grow"
            onPress={handleAccept}
          />
        )}
        <Button
          kind="quiet"
          label={remindersOn ? common.close : offerWords.decline}
          onPress={closeOffer}
        />
      </View>
    </>
  );
};

export default Offer;
