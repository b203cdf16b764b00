import type { Observer, Watch } from './watch';

/** A watch that begins when its code has been fetched, unless it was stopped first. */
export function watchOnceLoaded<Code>(
  loading: Promise<Code>,
  begin: (code: Code) => Watch,
  observer: Pick<Observer, 'onError'>,
): Watch {
  let stopped = false;
  let watch: Watch | null = null;
  loading.then(
    code => (watch = stopped ? null : begin(code)),
    () => stopped || observer.onError(false),
  );
  return {
    stop() {
      stopped = true;
      watch?.stop();
    },
    loadMore: () => watch?.loadMore?.(),
  };
}
