import { useState } from 'react';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Phrases from '../../components/ui/Phrases';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { icons } from '../../constants/icons';
import { titles } from '../../constants/wording/common';
import { settingsWords } from '../../constants/wording/settings';
import licences from '../../content/data/licences.json';
import Row from './components/Row';

const Licences = () => {
  const [opened, setOpened] = useState(null);
  return (
    <Screen header={<ScreenHeader title={titles.licences} />}>
      <Phrases tone="inkSoft">{settingsWords.licencesIntro}</Phrases>
      {licences.map(({ licence, notices, terms }) => (
        <Card key={licence} className="px-4 py-1">
          <Row
            icon={icons.document}
            title={licence}
            onPress={() => setOpened(licence === opened ? null : licence)}
          />
          {licence === opened &&
            [...notices, terms].map(text => (
              <AppText
                key={text}
                variant="caption"
                tone="inkSoft"
                className="pb-3"
              >
                {text}
              </AppText>
            ))}
        </Card>
      ))}
    </Screen>
  );
};

export default Licences;
