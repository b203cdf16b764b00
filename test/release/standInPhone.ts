const SCREEN = { width: 390, height: 844, scale: 1, fontScale: 1 };

/** Has every method. Those that are not given never answer, as on a phone with no signal. */
const answering = (given: object = {}) =>
  new Proxy(given, {
    get: (known, method) =>
      known[method] ??
      (() => (method === 'getConstants' ? {} : new Promise(() => {}))),
  });

const withConstants = (constants: object) => ({
  getConstants: () => constants,
});

const nativeModules = (stored: Record<string, object>) => ({
  PlatformConstants: withConstants({
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    Version: 36,
    osVersion: '18.0',
  }),
  DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  // Every flag keeps its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy(
    {},
    { get: () => () => undefined },
  ),
  Appearance: { getColorScheme: () => 'light' },
  IntentAndroid: { getInitialURL: async () => null },
  LinkingManager: { getInitialURL: async () => null },
  RNLocalize: { getLocales: () => [{ languageCode: 'en', languageTag: 'en' }] },
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: {
      frame: { x: 0, y: 0, ...SCREEN },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  }),
  // The first of the names that AsyncStorage tries.
  PlatformLocalStorage: {
    getAllKeys: reply => reply(null, Object.keys(stored)),
    multiGet: (keys, reply) =>
      reply(
        null,
        keys.map(key => [key, JSON.stringify(stored[key])]),
      ),
  },
});

/** The globals that React Native's host gives a bundle, with just enough behind them to draw. */
export function standInPhone(stored: Record<string, object>) {
  const texts: string[] = [];
  const errors: string[] = [];
  const modules = nativeModules(stored);
  const timers: NodeJS.Timeout[] = [];
  const tracked =
    schedule =>
    (...args) =>
      timers.push(schedule(...args));
  const clear = id => clearTimeout(timers[id - 1]);

  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: error => errors.push(error.stack ?? error),
    nativeLoggingHook() {},
    nativeModuleProxy: new Proxy(modules, {
      get: (known, name) => answering(known[name]),
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    // Views that were written for the old architecture get their description from the host.
    RN$LegacyInterop_UIManager_getConstants: () => ({
      BVLinearGradient: { NativeProps: {} },
    }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeFabricUIManager: answering({
      createNode(_tag, _view, _root, props) {
        texts.push(props?.text);
        return {};
      },
    }),
    setTimeout: tracked(setTimeout),
    setInterval: tracked(setInterval),
    requestAnimationFrame: tracked(draw => setTimeout(draw, 16)),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  };
  return { globals, texts, errors, stop: () => timers.forEach(clearTimeout) };
}
