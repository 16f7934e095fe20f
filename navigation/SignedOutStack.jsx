import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useClub } from '../hooks/account.js';
import ClubCode from '../screens/ClubCode.jsx';
import SignIn from '../screens/SignIn.jsx';

const Stack = createNativeStackNavigator();

function SignedOutStack() {
  const club = useClub();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {club && !club.isDemo ? (
        <Stack.Screen
          name="SignIn"
          component={SignIn}
          navigationKey={club.code}
          initialParams={club}
        />
      ) : (
        <Stack.Screen name="ClubCode" component={ClubCode} />
      )}
    </Stack.Navigator>
  );
}

export default SignedOutStack;
