import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
} from 'react-native';

// The libraries' JavaScript runs unchanged. Only their native modules are replaced, and they must
// exist before an adapter is loaded.
const mockNativeModule = (name, methodNames) =>
  (NativeModules[name] = Object.fromEntries(methodNames.map((method) => [method, jest.fn()])));

const loadAdapter = (fileName) => require(`../../../src/device/phone/${fileName}`);

describe('keychain', () => {
  const native = mockNativeModule('RNKeychainManager', [
    'getGenericPasswordForOptions',
    'setGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
  ]);
  const { keychain } = loadAdapter('keychain.js');

  test('reads the stored secret', async () => {
    native.getGenericPasswordForOptions.mockResolvedValue({ username: 'session', password: 'abc' });
    expect(await keychain.read()).toBe('abc');
  });

  test('reads an empty keychain as null', async () => {
    native.getGenericPasswordForOptions.mockResolvedValue(false);
    expect(await keychain.read()).toBeNull();
  });

  test('reads an entry that cannot be decrypted as null', async () => {
    native.getGenericPasswordForOptions.mockRejectedValue({ code: 'E_CRYPTO_FAILED' });
    expect(await keychain.read()).toBeNull();
  });

  test('writes for this device only, without biometrics', async () => {
    await keychain.write('abc');
    const [options, , secret] = native.setGenericPasswordForOptions.mock.lastCall;
    expect({ ...options, secret }).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
      secret: 'abc',
    });
  });

  test('clears the entry that it writes', async () => {
    await keychain.write('abc');
    await keychain.clear();
    const [{ service }] = native.setGenericPasswordForOptions.mock.lastCall;
    expect(native.resetGenericPasswordForOptions.mock.lastCall).toMatchObject([{ service }]);
  });
});

describe('storage', () => {
  const native = mockNativeModule('RNAsyncStorage', ['getValues', 'setValues']);
  const { storage } = loadAdapter('storage.js');

  test('reads values by key, with null for a missing one', async () => {
    native.getValues.mockResolvedValue([
      { key: 'draft', value: '{}' },
      { key: 'cache', value: null },
    ]);
    expect(await storage.getMany(['draft', 'cache'])).toEqual({ draft: '{}', cache: null });
  });

  test('rejects a write that the disk refuses', async () => {
    native.setValues.mockRejectedValue(new Error('database or disk is full'));
    await expect(storage.setMany({ draft: '{}' })).rejects.toThrow('disk is full');
  });
});

describe('permissions', () => {
  const native = mockNativeModule('RNPermissions', [
    'check',
    'request',
    'checkNotifications',
    'requestNotifications',
  ]);
  const { permissions } = loadAdapter('permissions.js');

  test.each([
    ['granted', true],
    ['limited', true],
    ['denied', false],
    ['blocked', false],
    ['unavailable', false],
  ])('reports a camera status of %s as %s', async (status, expected) => {
    native.check.mockResolvedValue(status);
    expect(await permissions.check('camera')).toBe(expected);
  });

  test('requests the microphone by its native name', async () => {
    await permissions.request('microphone');
    expect(native.request).toHaveBeenLastCalledWith('ios.permission.MICROPHONE');
  });

  test('reads the notification status from its own reply shape', async () => {
    native.checkNotifications.mockResolvedValue({ status: 'denied', settings: {} });
    native.requestNotifications.mockResolvedValue({ status: 'granted', settings: { alert: true } });
    expect(await permissions.check('notifications')).toBe(false);
    expect(await permissions.request('notifications')).toBe(true);
  });
});

describe('locale', () => {
  const native = mockNativeModule('RNLocalize', [
    'getCountry',
    'getLocales',
    'getTimeZone',
    'uses24HourClock',
  ]);
  const { locale } = loadAdapter('locale.js');

  beforeEach(() => {
    native.getCountry.mockReturnValue('US');
    native.getLocales.mockReturnValue([{ languageCode: 'es' }, { languageCode: 'en' }]);
    native.getTimeZone.mockReturnValue('America/Chicago');
  });

  test('follows a change of time zone', () => {
    expect(locale.read()).toMatchObject({ languageCode: 'es', timeZone: 'America/Chicago' });
    native.getTimeZone.mockReturnValue('Europe/Madrid');
    expect(locale.read().timeZone).toBe('Europe/Madrid');
  });

  test.each([
    ['US', 0],
    ['ES', 1],
    ['EG', 6],
  ])('starts the week in %s on day %i', (countryCode, expected) => {
    native.getCountry.mockReturnValue(countryCode);
    expect(locale.read().firstWeekday).toBe(expected);
  });
});

describe('connectivity', () => {
  const SERVER_URL = 'https://college.test';
  const WIFI_STATE = { type: 'wifi', isConnected: true, details: {} };
  const native = mockNativeModule('RNCNetInfo', [
    'addListener',
    'configure',
    'getCurrentState',
    'removeListeners',
  ]);
  const { createConnectivity } = loadAdapter('connectivity.js');
  const onChange = jest.fn();
  let fetchMock, unsubscribe;

  async function subscribeInState(state, healthStatus = 200) {
    native.getCurrentState.mockResolvedValue(state);
    fetchMock = jest.spyOn(global, 'fetch').mockResolvedValue({ status: healthStatus });
    unsubscribe = createConnectivity(SERVER_URL).subscribe(onChange);
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    unsubscribe();
    onChange.mockClear();
    jest.useRealTimers();
    fetchMock.mockRestore();
  });

  test("polls the college's server and no other", async () => {
    await subscribeInState(WIFI_STATE);
    expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(
      new Set([`${SERVER_URL}/health`])
    );
  });

  test('is never offline while reachability is unknown', async () => {
    await subscribeInState(WIFI_STATE);
    expect(new Set(onChange.mock.calls.flat())).toEqual(new Set([true]));
  });

  test('is online when the server answers although Android reports no internet', async () => {
    await subscribeInState({ ...WIFI_STATE, isInternetReachable: false });
    expect(onChange).toHaveBeenLastCalledWith(true);
  });

  test('is offline when the server is unhealthy', async () => {
    await subscribeInState(WIFI_STATE, 503);
    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  test('goes offline in airplane mode', async () => {
    await subscribeInState(WIFI_STATE);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  test('checks again when the app returns to the foreground', async () => {
    await subscribeInState({ type: 'none', isConnected: false });
    native.getCurrentState.mockResolvedValue(WIFI_STATE);
    AppState.addEventListener.mock.lastCall[1]('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(onChange).toHaveBeenLastCalledWith(true);
  });
});

describe('links', () => {
  const { links } = loadAdapter('links.js');

  test('reports the URL that launched the app', async () => {
    const onLink = jest.fn();
    Linking.getInitialURL.mockResolvedValue('larkway://documents');
    links.subscribe(onLink);
    await waitFor(() => expect(onLink).toHaveBeenCalledWith('larkway://documents'));
  });

  test('reports only later URLs after a launch without one', async () => {
    const onLink = jest.fn();
    Linking.getInitialURL.mockResolvedValue(null);
    links.subscribe(onLink);
    await Linking.getInitialURL();
    Linking.addEventListener.mock.lastCall[1]({ url: 'larkway://calendar' });
    expect(onLink.mock.calls).toEqual([['larkway://calendar']]);
  });
});

test('the clipboard receives the text', async () => {
  const native = mockNativeModule('RNCClipboard', ['setString', 'addListener', 'removeListeners']);
  await loadAdapter('clipboard.js').clipboard.writeText('Hola');
  expect(native.setString.mock.lastCall[0]).toBe('Hola');
});

test('the screen reader state is reported at once', async () => {
  const onChange = jest.fn();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  loadAdapter('screenReader.js').screenReader.subscribe(onChange);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(true));
});

describe('the date picker, which has no native module on iOS,', () => {
  const { PhoneDatePicker } = loadAdapter('PhoneDatePicker.jsx');

  function renderPicker(onChange) {
    const utcDate = new Date('1992-02-16T00:00:00Z');
    render(<PhoneDatePicker mode="date" language="es" utcDate={utcDate} onChange={onChange} />);
    return screen.UNSAFE_getByType('RNDatePicker');
  }

  test('shows its date in UTC', () => {
    expect(renderPicker().props).toMatchObject({
      date: '1992-02-16T00:00:00.000Z',
      timeZoneOffsetInMinutes: '0',
    });
  });

  test('reports a change as a Date', () => {
    const onChange = jest.fn();
    const timestamp = Date.parse('1992-02-17T00:00:00Z');
    fireEvent(renderPicker(onChange), 'change', { nativeEvent: { timestamp } });
    expect(onChange).toHaveBeenCalledWith(new Date(timestamp));
  });
});
