import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crashReporter';

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK builds the events; only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sdk,
    init: jest.fn(options =>
      sdk.init({ ...options, enableNative: false, transport }),
    ),
  };
});

const DSN = 'https://key@sentry.example.com/1';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJ1c2VyX2lkIjoiNDIifQ.c2lnbmF0dXJl';

let crashReporter;

async function reportError(error) {
  const envelope = new Promise(resolve =>
    mockSendEnvelope.mockImplementation(async sent => {
      resolve(sent);
      return {};
    }),
  );
  crashReporter.reportError(error);
  const [, [[, event]]] = await envelope;
  return event;
}

beforeEach(() => {
  // Development builds symbolicate stack traces through Metro.
  jest.replaceProperty(globalThis, '__DEV__', false);
  Sentry.init.mockClear();
  Sentry.getIsolationScope().clearBreadcrumbs();
  crashReporter = startCrashReporter(DSN);
});

test('does not start the SDK without a DSN', () => {
  Sentry.init.mockClear();

  startCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('turns off the breadcrumbs that the native SDKs would send unscrubbed', () => {
  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    sendDefaultPii: false,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    enableUserInteractionBreadcrumbs: false,
  });
});

test('sends the type, message and stack of an error', async () => {
  const event = await reportError(new TypeError('truck is undefined'));

  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      value: 'truck is undefined',
      stacktrace: { frames: expect.any(Array) },
    },
  ]);
});

test.each([
  [
    'coordinates',
    'No zone at 47.1, -15.43828',
    'No zone at [redacted], [redacted]',
  ],
  [
    'search text',
    'GET /geocode?q=Sporgasse+3 failed',
    'GET /geocode[redacted] failed',
  ],
  [
    'an email address',
    'Unknown user eater@example.com',
    'Unknown user [redacted]',
  ],
  ['a token', `Bad header Bearer ${TOKEN}`, 'Bad header Bearer [redacted]'],
  [
    'a destination',
    "Could not open URL 'geo:47.07,15.43?q=47.07,15.43(Murburger)'",
    "Could not open URL 'geo:[redacted],[redacted][redacted]'",
  ],
])('removes %s from an error message', async (_name, message, expected) => {
  const event = await reportError(new Error(message));

  expect(event.exception.values[0].value).toBe(expected);
});

test('removes the properties of a thrown object', async () => {
  const event = await reportError({ query: 'Sporgasse' });

  expect(JSON.stringify(event)).not.toContain('Sporgasse');
});

test('removes the user', async () => {
  Sentry.setUser({ email: 'eater@example.com', ip_address: '192.0.2.1' });

  const event = await reportError(new Error('Failure with a user'));

  expect(event.user).toBeUndefined();
});

test('keeps a request breadcrumb without its query', async () => {
  const url = 'https://api.example.com/geocode';
  Sentry.addBreadcrumb({
    type: 'http',
    category: 'xhr',
    data: {
      method: 'GET',
      url: `${url}?q=Sporgasse&lat=47.1&lng=15.4`,
      status_code: 200,
    },
  });

  const event = await reportError(new Error('Failure after a request'));

  expect(event.breadcrumbs.at(-1).data).toEqual({
    method: 'GET',
    url,
    status_code: 200,
  });
});

test('keeps a console breadcrumb without its content', async () => {
  Sentry.addBreadcrumb({
    category: 'console',
    level: 'warning',
    message: 'No result for Sporgasse',
    data: { logger: 'console', arguments: ['No result for', 'Sporgasse'] },
  });

  const event = await reportError(new Error('Failure after a warning'));

  expect(event.breadcrumbs.at(-1)).toEqual({
    category: 'console',
    level: 'warning',
    timestamp: expect.any(Number),
  });
});

test('scrubs the breadcrumbs that the native SDK merges into an event', () => {
  const { beforeSend } = Sentry.init.mock.lastCall[0];
  const data = {
    method: 'GET',
    url: 'https://api.example.com/sync',
    status_code: 200,
  };

  const event = beforeSend({
    breadcrumbs: [
      {
        type: 'http',
        category: 'http',
        data: { ...data, 'http.query': 'lat=47.1&lng=15.4' },
      },
    ],
  });

  expect(event.breadcrumbs).toEqual([{ type: 'http', category: 'http', data }]);
});
