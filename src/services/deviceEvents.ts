import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own probe asks a Google host, which a line with no data cannot reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (connected: boolean) => void) {
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}

export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
