import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForeground } from '../../services/deviceEvents';
import { useOnline } from '../../stores/connection';

/** No client may listen to an order, so a screen asks when it shows, on reconnecting and on returning to the app. */
export function useAskAgain(ask: () => void) {
  const online = useOnline();
  useFocusEffect(
    useCallback(() => {
      if (online) {
        ask();
        return onForeground(ask);
      }
    }, [online, ask]),
  );
}
