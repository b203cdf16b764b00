import { Fragment, useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toasts } from './src/components/Toasts';
import { startI18n } from './src/i18n/i18n';
import { Navigation } from './src/navigation/Navigation';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import { DeletionNotice } from './src/screens/settings/DeletionNotice';
import { UpdateGate } from './src/screens/update/UpdateGate';
import { reportError } from './src/services/crashReports/crashReports';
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
  const [crashed, setCrashed] = useState(false);

  useEffect(() => {
    restoreFromDevice().finally(() => setRestored(true));
  }, []);
  useEffect(() => (restored ? watchDevice() : undefined), [restored]);

  // A visitor's page does without Firestore, and hears of an update from its calls.
  const Gate = uid ? UpdateGate : Fragment;

  function noteCrash(error: unknown) {
    reportError(error);
    setCrashed(true);
  }

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={styles.window}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={styles.column} onStartShouldSetResponderCapture={seeTouch}>
        {restored && (
          <ErrorBoundary key={uid} onError={noteCrash} Fallback={CrashScreen}>
            <Gate>
              <Navigation
                signedIn={!!uid}
                sessionExpired={expired}
                atStart={crashed}
              />
            </Gate>
          </ErrorBoundary>
        )}
        <Toasts />
        <DeletionNotice />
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
