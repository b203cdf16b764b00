import { useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/**
 * Scrolls a thread to its foot whenever `end` changes. Call `keepPlace` before
 * adding earlier messages, which would otherwise push away what is being read.
 */
export function useThreadScroll(end: string) {
  const ref = useRef<ScrollView>(null);
  const shown = useRef({ end: '', height: 0, y: 0 }).current;
  const keptFromFoot = useRef<number>(null);
  const showEnd = () => ref.current?.scrollToEnd({ animated: false });

  const props: ScrollViewProps = {
    // As when the keyboard opens.
    onLayout: showEnd,
    scrollEventThrottle: 1,
    onScroll: event => (shown.y = event.nativeEvent.contentOffset.y),
    onContentSizeChange(_, height) {
      if (shown.end !== end) {
        showEnd();
      } else if (keptFromFoot.current !== null) {
        const y = height - keptFromFoot.current;
        ref.current?.scrollTo({ y, animated: false });
      }
      Object.assign(shown, { end, height });
      keptFromFoot.current = null;
    },
  };
  const keepPlace = () => (keptFromFoot.current = shown.height - shown.y);
  return { ref, props, keepPlace };
}
