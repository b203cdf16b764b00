import { lazy, Suspense, type ComponentType } from 'react';
import { Awaiting } from './Awaiting';
import { Screen } from './Screen';

// A browser remembers a failed `import()` until the page loads again,
// and loading it offline would put the browser's error page in its place.
const retry = () => navigator.onLine && window.location.reload();

function NotLoaded({ failed = true }) {
  return (
    <Screen>
      <Awaiting live={{ failed, retry }} />
    </Screen>
  );
}

/** For `.web` files: a screen whose code is downloaded when it first opens. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  const Loaded = lazy(async () => ({
    default: await load().catch(() => NotLoaded as ComponentType<Props>),
  }));
  return function LazyScreen(props: Props) {
    return (
      <Suspense fallback={<NotLoaded failed={false} />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
