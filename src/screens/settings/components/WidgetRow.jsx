import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Dialog from '../../../components/ui/Dialog';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { common } from '../../../constants/wording/common';
import { widgetHelp } from '../../../constants/wording/settings';
import Row from './Row';

const WidgetRow = () => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon={icons.home}
        title={widgetHelp.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={widgetHelp.title}
          quiet={{ label: common.close, onPress: () => setIsOpen(false) }}
        >
          <View className="gap-2 rounded-control bg-inset p-2.5">
            {widgetHelp.steps.map((step, index) => (
              <View key={step} className="flex-row gap-2">
                <AppText variant="strong" tone="leaf">
                  {String(index + 1)}
                </AppText>
                <Phrases className="flex-1">{step}</Phrases>
              </View>
            ))}
          </View>
          <Phrases isCentered variant="caption" tone="inkSoft">
            {widgetHelp.purpose}
          </Phrases>
        </Dialog>
      )}
    </>
  );
};

export default WidgetRow;
