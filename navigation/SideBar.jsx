import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/global/index.js';
import { widths } from '../constants/theme.js';
import { useClub, useMe } from '../hooks/account.js';
import { useTextScale } from '../hooks/layout.js';
import { useWords } from '../hooks/words.js';
import { breakable } from '../utils/clubName.js';
import { useHasOtherScreens } from '../screens/onDemand.jsx';
import { actionToOpen, currentSection, useSections } from './sections.js';
import SideBarLink from './SideBarLink.jsx';

function SideBar({ stack }) {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const width = widths.sideBar * useTextScale();
  const club = useClub();
  const me = useMe();
  const sections = useSections();
  const current = currentSection(stack, sections);

  const linksOf = wanted =>
    sections
      .filter(({ group }) => group === wanted)
      .map(section => (
        <SideBarLink
          key={section.name}
          section={section}
          action={actionToOpen(section, stack, sections)}
          current={section.name === current}
        />
      ));
  const work = useHasOtherScreens() ? linksOf('work') : [];

  return (
    <View
      role="navigation"
      aria-label={t('desk.sideBar')}
      className="bg-ink"
      style={{ width, paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="grow p-3">
        <Text size="lead" bold hasName color="white" className="px-3 pb-4 pt-3">
          {breakable(club.name)}
        </Text>
        {linksOf('everyone')}
        {work.length > 0 && (
          <View className="mx-3 my-2 border-t border-slate" />
        )}
        {work}
        <Text
          size="caption"
          color="mist"
          numberOfLines={1}
          className="mt-auto px-3 pb-1 pt-3"
        >
          {me.name}
        </Text>
        {linksOf('account')}
      </ScrollView>
    </View>
  );
}

export default SideBar;
