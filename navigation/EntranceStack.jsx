import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useClub, useMe } from '../hooks/account.js';
import ClubCode from '../screens/ClubCode.jsx';
import { onDemand } from '../screens/onDemand.jsx';
import SignIn from '../screens/SignIn.jsx';

const Stack = createNativeStackNavigator();

const screens = { ClubCode, OtherAccount: onDemand('OtherAccount'), SignIn };

function screenFor(club, me) {
  if (me) return 'OtherAccount';
  return club && !club.isDemo ? 'SignIn' : 'ClubCode';
}

/** The one screen that stands between a visitor and their club. */
function EntranceStack() {
  const club = useClub();
  const name = screenFor(club, useMe());
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name={name}
        component={screens[name]}
        navigationKey={club?.code}
        initialParams={club}
      />
    </Stack.Navigator>
  );
}

export default EntranceStack;
