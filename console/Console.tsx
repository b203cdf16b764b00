import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '../src/components/Toasts';
import { brand } from '../src/config/brand';
import { useSession } from '../src/stores/session';
import { AgentSignInScreen } from './AgentSignInScreen';
import { DeskScreen } from './DeskScreen';
import { links, type ConsoleParams } from './links';

const Stack = createStackNavigator<ConsoleParams>();
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function Console() {
  const { t } = useTranslation('agentConsole');
  const uid = useSession(session => session.uid);
  return (
    <SafeAreaProvider>
      <NavigationContainer
        key={uid}
        linking={uid ? links : undefined}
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
