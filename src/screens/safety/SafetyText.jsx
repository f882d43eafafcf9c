import { View } from 'react-native';
import Card from '../../components/ui/Card';
import IconCircle from '../../components/ui/IconCircle';
import Phrases from '../../components/ui/Phrases';
import { icons } from '../../constants/icons';
import { safety } from '../../constants/wording/common';

const PARAGRAPHS = [
  {
    icon: icons.heart,
    tone: 'leaf',
    title: safety.noticeTitle,
    text: safety.notice,
  },
  {
    icon: icons.hand,
    tone: 'coin',
    title: safety.warningTitle,
    text: safety.warning,
  },
];

const SafetyText = () =>
  PARAGRAPHS.map(({ icon, tone, title, text }) => (
    <Card key={title} className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <IconCircle icon={icon} tone={tone} />
        <Phrases role="heading" variant="strong" className="flex-1">
          {title}
        </Phrases>
      </View>
      <Phrases tone="inkSoft">{text}</Phrases>
    </Card>
  ));

export default SafetyText;
