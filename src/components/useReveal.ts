import { createContext, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '../theme/tokens';

/** Scrolls the screen until a view is in sight. */
export const RevealContext = createContext<(view: View) => void>(() => {});

const edgesOf = (view: Pick<View, 'measureInWindow'>) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

/** A scroll view's props, and its `reveal`. Of the views asked for together, the highest wins. */
export function useReveal() {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const asked = useRef<View[]>([]);

  const reveal = useCallback(async (view: View) => {
    const frame = ref.current?.getNativeScrollRef();
    if (!frame || asked.current.push(view) > 1) {
      return;
    }
    const shown = await edgesOf(frame);
    const all = await Promise.all(asked.current.splice(0).map(edgesOf));
    const first = all.reduce((a, b) => (b.top < a.top ? b : a));
    const move = Math.min(
      first.top - shown.top - space.lg,
      Math.max(0, first.bottom - shown.bottom + space.lg),
    );
    ref.current?.scrollTo({ y: Math.max(0, scrolled.current + move) });
  }, []);

  const props: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: event => (scrolled.current = event.nativeEvent.contentOffset.y),
  };
  return { reveal, scrolling: { ref, ...props } };
}
