import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler, Platform } from 'react-native';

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

/** Takes Android's Back button from the screens until the returned function is called. */
export function takeBackButton(listener: () => void) {
  const subscription =
    Platform.OS === 'android'
      ? BackHandler.addEventListener('hardwareBackPress', () => {
          listener();
          return true;
        })
      : null;
  return () => subscription?.remove();
}
