import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import type { Spot } from './Shield';
import { tapShield } from './tapShield';

/** Null for a keyboard or a screen reader, which name a control and cannot hit another. */
function spotOf(event?: GestureResponderEvent): Spot | null {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX || pageY ? { pageX, pageY } : null;
}

/**
 * Makes a double tap count once, whatever the first tap brings under the
 * finger. The spot is shielded again when the control stops being `busy`: the
 * result appears then, and an impatient finger may be on its way. A control
 * that `repeats` shields nothing, but misses another's second tap all the same.
 */
export function useTapGuard(
  onPress: PressableProps['onPress'],
  { busy = false, repeats = false } = {},
) {
  const tapped = useRef<Spot | null>(null);

  useLayoutEffect(() => {
    if (busy) {
      return () => {
        if (tapped.current) {
          tapShield.raise(tapped.current);
        }
      };
    }
  }, [busy]);

  return (event: GestureResponderEvent) => {
    const spot = spotOf(event);
    if (spot && tapShield.covers(spot)) {
      return;
    }
    if (spot && !repeats) {
      tapShield.raise(spot);
    }
    tapped.current = spot;
    onPress?.(event);
  };
}
