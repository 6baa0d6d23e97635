import vm from 'node:vm';

// Runs a release bundle in a JavaScript context that has a phone's globals and no browser's or
// Node's. Native modules are stubs, so this exercises the JavaScript side only.

const ROOT_TAG = 1;
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** Returns `members` extended with a method for every other name, which returns `getResult()`. */
const createStub = (getResult, members = {}) =>
  new Proxy(members, {
    get(target, name) {
      const isReserved = typeof name === 'symbol' || ['then', '__esModule'].includes(name);
      return name in target || isReserved ? target[name] : () => getResult();
    },
  });

const createHostObject = () => createStub(createHostObject);

function createNativeModules(errors) {
  const membersByModule = {
    AppState: { getConstants: () => ({ initialAppState: 'active' }) },
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
    ExceptionsManager: { reportException: ({ message }) => errors.push(message) },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    PlatformConstants: { getConstants: () => ({ reactNativeVersion: { major: 0, minor: 86 } }) },
    RNAsyncStorage: { getKeys: async () => [], getValues: async () => [] },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: false }) },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: { frame: SCREEN, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
      }),
    },
    RNLocalize: {
      getCountry: () => 'US',
      getLocales: () => [{ languageCode: 'en' }],
      getTimeZone: () => 'America/Chicago',
      uses24HourClock: () => false,
    },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
  };
  const createModule = (name) =>
    name === 'NativeReactNativeFeatureFlagsCxx'
      ? createStub(() => false)
      : createStub(async () => null, { getConstants: () => ({}), ...membersByModule[name] });
  return new Proxy({}, { get: (modules, name) => (modules[name] ??= createModule(name)) });
}

/** Starts the app. Returns its rendered `texts` and reported `errors`, which grow as it runs. */
export function startBundle(source, appName) {
  const texts = [];
  const errors = [];
  const context = vm.createContext({
    // The app's timers must not keep this process alive.
    setTimeout: (...args) => setTimeout(...args).unref(),
    setInterval: (...args) => setInterval(...args).unref(),
    requestAnimationFrame: (callback) => setTimeout(callback, 16, performance.now()).unref(),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    atob,
    btoa,
    TextEncoder,
    Intl: Object.fromEntries(HERMES_INTL_NAMES.map((name) => [name, Intl[name]])),
    HermesInternal: createStub(() => true),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ NativeProps: {} }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createHostObject(),
    __workletsModuleProxy: createHostObject(),
    nativeLoggingHook() {},
    nativeModuleProxy: createNativeModules(errors),
    nativeFabricUIManager: createStub(() => ({}), {
      createNode(tag, viewName, rootTag, props) {
        if (props?.text) texts.push(props.text);
        return {};
      },
    }),
  });
  vm.runInContext(source, context);
  context.RN$AppRegistry.runApplication(appName, { rootTag: ROOT_TAG, fabric: true });
  return { texts, errors, loadModule: context.__r };
}
