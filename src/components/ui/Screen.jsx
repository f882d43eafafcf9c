import { ScrollView, View } from 'react-native';
import Page from './Page';

/** A page that scrolls. A `hero` has no margin, and runs under the status bar. */
const Screen = ({ hero, children, ...page }) => (
  <Page isUnderStatusBar={Boolean(hero)} {...page}>
    <ScrollView tabIndex={0} contentContainerClassName="grow">
      {hero}
      <View className={`gap-3 px-5 pb-3 ${hero ? '-mt-6' : 'grow pt-1'}`}>
        {children}
      </View>
    </ScrollView>
  </Page>
);

export default Screen;
