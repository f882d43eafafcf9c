import Card from '../../components/ui/Card';
import Phrases from '../../components/ui/Phrases';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { titles } from '../../constants/wording/common';
import { privacyPolicy } from '../../constants/wording/privacy';

const Privacy = () => (
  <Screen header={<ScreenHeader title={titles.privacy} />}>
    <Phrases variant="strong" tone="leaf">
      {privacyPolicy.summary}
    </Phrases>
    {privacyPolicy.sections.map(({ title, text }) => (
      <Card key={title} className="gap-1 p-4">
        <Phrases role="heading" variant="strong">
          {title}
        </Phrases>
        <Phrases tone="inkSoft">{text}</Phrases>
      </Card>
    ))}
  </Screen>
);

export default Privacy;
