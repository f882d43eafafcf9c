import { useCallback, useState } from 'react';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import LongGrid from '../../components/ui/LongGrid';
import Page from '../../components/ui/Page';
import Phrases from '../../components/ui/Phrases';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { titles } from '../../constants/wording/common';
import { settingsWords } from '../../constants/wording/settings';
import { works } from '../../content/data/licences.json';
import TermsDialog from './components/TermsDialog';

const ROW_HEIGHT = 66;

const Licences = () => {
  const [opened, setOpened] = useState(null);

  const renderWork = useCallback(
    work => (
      <Card
        label={`${work.name} ${work.licences.join(', ')}`}
        className="px-5 py-3"
        onPress={() => setOpened(work)}
      >
        <AppText variant="strong">{work.name}</AppText>
        <AppText variant="caption" tone="inkMuted">
          {work.licences.join(', ')}
        </AppText>
      </Card>
    ),
    [],
  );

  return (
    <Page header={<ScreenHeader title={titles.licences} />}>
      <LongGrid
        data={works}
        keyExtractor={work => work.name}
        columns={1}
        minTileHeight={ROW_HEIGHT}
        renderTile={renderWork}
      >
        <Phrases tone="inkSoft">{settingsWords.licencesIntro}</Phrases>
      </LongGrid>
      {opened && <TermsDialog {...opened} onClose={() => setOpened(null)} />}
    </Page>
  );
};

export default Licences;
