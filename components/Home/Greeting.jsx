import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { clockOf } from '../../common/time.js';
import { useClub, useMe } from '../../hooks/account.js';
import { useClubTime } from '../../hooks/clubTime.js';
import { useWide } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { Avatar, DeskHeading, Tappable, Text } from '../global/index.js';

function partOfDay(now) {
  const time = clockOf(now);
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** At a desk it is the screen's title, with `actions` beside it. */
function Greeting({ actions }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const club = useClub();
  const { name } = useMe();
  const part = useClubTime(partOfDay);
  const greeting = t(`home.greeting.${part}`, { name });

  // The side bar names the club, and leads to the account.
  if (useWide()) {
    return (
      <View className="mb-1.5 mt-2.5 min-h-12 flex-row items-center gap-2">
        <DeskHeading className="flex-1">{greeting}</DeskHeading>
        {actions}
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3 px-1">
      <View className="flex-1">
        <Text color="muted">{club.name}</Text>
        <Text role="heading" size="lead" bold hasName>
          {greeting}
        </Text>
      </View>
      <Tappable
        role="button"
        aria-label={t('home.account')}
        onPress={() => navigation.navigate('MyPage')}
        className="rounded-full active:opacity-60"
      >
        <Avatar name={name} />
      </Tappable>
    </View>
  );
}

export default Greeting;
