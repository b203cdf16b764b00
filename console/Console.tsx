import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '../src/components/Toasts';
import { brand } from '../src/config/brand';
import { useSession } from '../src/stores/session';
import { AgentSignInScreen } from './AgentSignInScreen';
import { DeskScreen } from './DeskScreen';
import { linksTo, type ConsoleParams } from './links';

const Stack = createStackNavigator<ConsoleParams>();
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// Forgets the address, which may be what was denied and would end the next session too.
const AT_SIGN_IN = { routes: [{ name: 'SignIn' }] };

export function Console() {
  const { t } = useTranslation('agentConsole');
  const uid = useSession(session => session.uid);
  const expired = useSession(session => session.expired);
  return (
    <SafeAreaProvider>
      <NavigationContainer
        key={uid}
        linking={linksTo(uid ? 'Desk' : 'SignIn')}
        initialState={expired ? AT_SIGN_IN : undefined}
        documentTitle={{ formatter: () => `${t('title')} · ${brand.name}` }}
      >
        <Stack.Navigator screenOptions={OPTIONS}>
          {uid ? (
            <Stack.Screen name="Desk" component={DeskScreen} />
          ) : (
            <Stack.Screen name="SignIn" component={AgentSignInScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
      <Toasts />
    </SafeAreaProvider>
  );
}
