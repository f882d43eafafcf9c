import { useState } from 'react';
import { version } from '../../../app.json';
import EraseDialog from '../../components/records/EraseDialog';
import Card from '../../components/ui/Card';
import Note from '../../components/ui/Note';
import Phrases from '../../components/ui/Phrases';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Section from '../../components/ui/Section';
import { icons } from '../../constants/icons';
import { routes } from '../../constants/routes';
import { common, erasing, titles } from '../../constants/wording/common';
import { settingsWords } from '../../constants/wording/settings';
import { useActions, useSelected } from '../../context/AppContext';
import { selectSettings } from '../../store/selectors';
import Reminders from './components/Reminders';
import RestedMoves from './components/RestedMoves';
import Row from './components/Row';
import VoiceRow from './components/VoiceRow';
import WidgetRow from './components/WidgetRow';

const Settings = ({ navigation }) => {
  const { switchHaptics } = useActions();
  const { hapticsOn } = useSelected(selectSettings);
  const [isSaved, setIsSaved] = useState(true);
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={titles.settings} />}
      footer={!isSaved && <Note isProblem>{common.notSaved}</Note>}
    >
      <Reminders onSaveResult={setIsSaved} />
      <Card className="px-4 py-1">
        <Row
          icon={icons.phone}
          title={settingsWords.haptics}
          isOn={hapticsOn}
          onPress={() => setIsSaved(switchHaptics(!hapticsOn))}
        />
        <VoiceRow />
        <WidgetRow />
      </Card>
      <RestedMoves onSaveResult={setIsSaved} />
      <Section title={settingsWords.about}>
        <Card className="px-4 py-1">
          <Row
            icon={icons.heart}
            title={titles.notice}
            onPress={() => navigation.navigate(routes.notice)}
          />
          <Row
            icon={icons.lock}
            title={titles.privacy}
            onPress={() => navigation.navigate(routes.privacy)}
          />
          <Row
            icon={icons.document}
            title={titles.licences}
            onPress={() => navigation.navigate(routes.licences)}
          />
          <Row
            icon={icons.info}
            title={settingsWords.version}
            value={version}
          />
        </Card>
      </Section>
      <Section title={settingsWords.recordsTitle}>
        <Card className="gap-1 px-4 pb-1 pt-4">
          <Phrases variant="caption" tone="inkSoft">
            {settingsWords.whereRecordsLive}
          </Phrases>
          <Row
            icon={icons.transfer}
            title={titles.transfer}
            onPress={() => navigation.navigate(routes.transfer)}
          />
          <Row
            icon={icons.bin}
            tone="danger"
            title={erasing.label}
            onPress={() => setIsErasing(true)}
          />
        </Card>
      </Section>
      {isErasing && <EraseDialog onCancel={() => setIsErasing(false)} />}
    </Screen>
  );
};

export default Settings;
