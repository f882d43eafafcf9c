import { memo } from 'react';
import { View } from 'react-native';
import { sceneBox } from '../../character/framing';
import { WAVING } from '../../character/motion/stances';
import { figureShapes } from '../../character/stills';
import TransferStatus from '../../components/records/TransferStatus';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Phrases from '../../components/ui/Phrases';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { icons } from '../../constants/icons';
import { titles } from '../../constants/wording/common';
import { transferWords } from '../../constants/wording/transfer';
import Picture from '../../drawing/Picture';
import { useLook } from '../../hooks/useLook';
import { useTransfer } from '../../hooks/useTransfer';

// Progress renders the screen again many times.
const Greeting = memo(() => {
  const { stage, outfit } = useLook();
  return (
    <View className="pb-1">
      <View className="mb-1 h-32">
        <Picture
          shapes={figureShapes(WAVING, stage, outfit)}
          box={sceneBox(stage)}
        />
      </View>
      <Phrases isCentered variant="strong">
        {transferWords.intro}
      </Phrases>
      <Phrases isCentered variant="caption" tone="inkSoft">
        {transferWords.detail}
      </Phrases>
    </View>
  );
});

const Step = ({ title, help, ...button }) => (
  <Card className="gap-2 p-4">
    <Phrases role="heading" variant="strong">
      {title}
    </Phrases>
    <Phrases variant="caption" tone="inkSoft">
      {help}
    </Phrases>
    <Button {...button} />
  </Card>
);

const Transfer = () => {
  const transfer = useTransfer();
  return (
    <Screen
      header={<ScreenHeader title={titles.transfer} />}
      footer={<TransferStatus transfer={transfer} />}
    >
      <Greeting />
      <Step
        {...transferWords.save}
        icon={icons.share}
        onPress={transfer.save}
      />
      <Step
        {...transferWords.open}
        kind="soft"
        icon={icons.folder}
        onPress={transfer.open}
      />
    </Screen>
  );
};

export default Transfer;
