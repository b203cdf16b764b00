import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './src/components/Toasts';
import { startI18n } from './src/i18n/i18n';
import { Navigation } from './src/navigation/Navigation';
import { noteActivity } from './src/stores/idle';
import { restoreFromDevice, watchDevice } from './src/stores/launch';
import { useSession } from './src/stores/session';
import { COLUMN_WIDTH } from './src/theme/tokens';
import { themedStyles, useScheme } from './src/theme/useColors';

startI18n();

function seeTouch() {
  noteActivity();
  return false;
}

export default function App() {
  const styles = useStyles();
  const scheme = useScheme();
  const uid = useSession(session => session.uid);
  const expired = useSession(session => session.expired);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    restoreFromDevice().finally(() => setRestored(true));
  }, []);
  useEffect(() => (restored ? watchDevice() : undefined), [restored]);

  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={styles.column} onStartShouldSetResponderCapture={seeTouch}>
        {restored && (
          <Navigation key={uid} signedIn={!!uid} sessionExpired={expired} />
        )}
        <Toasts />
      </View>
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles(colors => ({
  window: { backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
  },
}));
