import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import Phrases from '../../components/Phrases';
import { icons } from '../../constants/icons';
import { safety } from '../../constants/wording/common';

const PARAGRAPHS = [
  { icon: icons.heart, tone: 'leaf', text: safety.notice },
  { icon: icons.hand, tone: 'coin', text: safety.warning },
];

const SafetyText = () =>
  PARAGRAPHS.map(({ icon, tone, text }) => (
    <Card key={tone} className="flex-row gap-3 p-4">
      <IconCircle icon={icon} tone={tone} />
      <Phrases className="flex-1">{text}</Phrases>
    </Card>
  ));

export default SafetyText;
