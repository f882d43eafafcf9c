import { View } from 'react-native';
import { transferWords } from '../../constants/wording/transfer';
import { useSelected } from '../../context/AppContext';
import { useIsTextLarge } from '../../context/display';
import Dialog from '../ui/Dialog';
import Note from '../ui/Note';
import Phrases from '../ui/Phrases';
import { useTapHold } from '../ui/tapGuard';
import RecordsSummary from './RecordsSummary';
import Waiting from './Waiting';

/** Shows both sides. Once it is confirmed, `share` is how far the import has come. */
const ImportDialog = ({ records, share, onConfirm, onCancel }) => {
  const own = useSelected(state => (state.isLoaded ? state.records : null));
  const isTextLarge = useIsTextLarge();
  const isWorking = share !== null;
  const quiet = { onPress: onCancel };

  useTapHold(isWorking);

  return isWorking ? (
    <Dialog title={transferWords.importing} quiet={quiet} onDismiss={() => {}}>
      <Waiting share={share} />
    </Dialog>
  ) : (
    <Dialog
      title={transferWords.question}
      main={{ label: transferWords.confirm, onPress: onConfirm }}
      quiet={quiet}
    >
      <View className={`gap-2 ${isTextLarge ? '' : 'flex-row'}`}>
        <RecordsSummary title={transferWords.here} records={own} />
        <RecordsSummary
          isIncoming
          title={transferWords.there}
          records={records}
        />
      </View>
      {own?.progress.xp > records.progress.xp && (
        <Note isProblem>{transferWords.behind}</Note>
      )}
      <Phrases isCentered variant="caption" tone="inkSoft">
        {transferWords.consequence}
      </Phrases>
    </Dialog>
  );
};

export default ImportDialog;
