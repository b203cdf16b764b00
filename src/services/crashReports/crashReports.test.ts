import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { reportError, startCrashReports } from './crashReports';
import { sentryOptions } from './sentryOptions';

// The real SDK, over a stand-in for its native half.
jest.mock('@sentry/react-native', () => {
  require('react-native').NativeModules.RNSentry = new Proxy(
    {
      initNativeSdk: jest.fn(async () => true),
      captureEnvelope: jest.fn(async () => true),
      fetchNativeRelease: async () => ({
        id: 'ar.milinea.app',
        version: '1.2.3',
        build: '45',
      }),
      fetchNativeDeviceContexts: async () => ({
        user: { id: 'installation-of-Lucía' },
        contexts: { device: { name: 'iPhone de Lucía', model: 'iPhone15,2' } },
        breadcrumbs: [{ message: 'GET /lines/1155550101' }],
      }),
    },
    { get: (known, method) => known[method] ?? (async () => null) },
  );
  return jest.requireActual('@sentry/react-native');
});

const { initNativeSdk, captureEnvelope } = NativeModules.RNSentry;

async function reportOf(fail: () => unknown) {
  captureEnvelope.mockClear();
  await fail();
  await Sentry.flush();
  const sent = Buffer.from(captureEnvelope.mock.lastCall[0], 'base64');
  return JSON.parse(sent.toString().trim().split('\n').at(-1));
}

test('nothing starts without a DSN', () => {
  sentryOptions.dsn = '';
  startCrashReports();
  reportError(new Error('unreported'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeAll(() => {
    ErrorUtils.setGlobalHandler(() => {});
    sentryOptions.dsn = 'https://key@sentry.invalid/1';
    // A debug build would ask Metro to name the frames.
    global.__DEV__ = false;
    startCrashReports();
  });

  test('an uncaught error is reported with its release and place, and nothing personal', async () => {
    Sentry.setUser({ email: 'lucia@example.com' });
    Sentry.setTag('line', '1155550101');
    Sentry.setExtra('form', { holder: 'Lucía' });
    Sentry.addBreadcrumb({ data: { url: 'milinea://share?to=1155550101' } });
    function payBill() {
      return new TypeError(
        'No bill for DNI 30.123.456, phone +54 9 11 5555-0101,\nlucia@example.com\nor card 4242 4242 4242 4242',
        { cause: new Error('lines/1155550101 is missing') },
      );
    }

    const event = await reportOf(() =>
      ErrorUtils.getGlobalHandler()(payBill(), true),
    );

    expect(JSON.stringify(event)).not.toMatch(
      /30\.123|5555-0101|1155550101|luc[ií]a|example\.com|4242 4242/i,
    );
    expect(event).toMatchObject({
      level: 'fatal',
      release: 'ar.milinea.app@1.2.3+45',
      contexts: { device: { model: 'iPhone15,2' } },
      sdk: { settings: { infer_ip: 'never' } },
    });
    const thrown = event.exception.values.find(e => e.type === 'TypeError');
    expect(thrown.value).toContain('No bill for DNI [removed]');
    expect(thrown.stacktrace.frames.at(-1).function).toBe('payBill');
  });

  test.each([
    ['DNI 7123456 unknown', 'DNI [removed] unknown'],
    ['CUIL 20-30123456-7', 'CUIL [removed]'],
    ['call (011) 15 5555–0101', 'call ([removed]'],
    ['card 4242-4242-4242-4242 12/30 123', 'card [removed]'],
    ['to josé.núñez+1@correo.com.ar now', 'to [removed] now'],
    ['to lucia%40example.com', 'to [removed]'],
    ['cannot open milinea://share?name=Ana', 'cannot open [removed]'],
    ['cannot open /share?name=Ana', 'cannot open [removed]'],
    ['bad payload {"name":"Ana \\"Ani\\" Paz"}', 'bad payload {[removed]}'],
    ["Cannot read property 'id' of null", "Cannot read property 'id' of null"],
    ['Minified React error #185', 'Minified React error #185'],
  ])('%s is sent as %s', async (message, sent) => {
    for (const thrown of [new Error(message), message]) {
      const event = await reportOf(() => reportError(thrown));
      expect(event.exception.values[0].value).toBe(sent);
    }
  });

  test('the native SDKs, whose events cannot be filtered, make none', () => {
    expect(initNativeSdk.mock.lastCall[0]).toMatchObject({
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
    });
  });
});
