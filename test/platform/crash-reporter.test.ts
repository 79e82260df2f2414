import { BUGSNAG_API_KEY, interceptBugsnagRequests } from '../support/bugsnag';
import { createCrashReporter } from '../../src/platform/crash-reporter';

async function reportError(
  error,
  { apiKey, enabledStates } = { apiKey: BUGSNAG_API_KEY, enabledStates: [true] },
) {
  const listSentBodies = interceptBugsnagRequests();
  const reporter = createCrashReporter(apiKey);
  for (const isEnabled of enabledStates) reporter.setEnabled(isEnabled);
  await listSentBodies();
  reporter.reportError(error);
  return listSentBodies();
}

test('sends nothing without an API key', async () => {
  expect(await reportError(new Error(), { apiKey: undefined, enabledStates: [true] })).toEqual([]);
});

test('sends nothing after it is switched off', async () => {
  expect(await reportError(new Error(), { apiKey: BUGSNAG_API_KEY, enabledStates: [true, false] })).toEqual(
    [],
  );
});

describe('when SecureStore throws as the client starts', () => {
  beforeEach(() => {
    jest.spyOn(jest.requireMock('expo-secure-store'), 'getItem').mockImplementationOnce(() => {
      throw new Error('User interaction is not allowed');
    });
  });

  test('stays off without throwing', async () => {
    expect(await reportError(new Error(), { apiKey: BUGSNAG_API_KEY, enabledStates: [true, true] })).toEqual(
      [],
    );
  });

  test('still passes a fatal error to the previous handler', () => {
    const previousHandler = jest.fn();
    ErrorUtils.setGlobalHandler(previousHandler);
    createCrashReporter(BUGSNAG_API_KEY).setEnabled(true);
    const error = new Error();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(previousHandler).toHaveBeenCalledWith(error, true);
  });
});

test('sends the error class and the frames, without the directory of the installation', async () => {
  const error = new RangeError('x');
  error.stack = 'RangeError: x\n    at saveTrip (address at /Application/1F2E-77/App.app/main.jsbundle:1:52)';

  const [{ events }] = await reportError(error);

  expect(events[0].exceptions).toMatchObject([
    {
      errorClass: 'RangeError',
      stacktrace: [{ file: 'main.jsbundle', method: 'saveTrip', lineNumber: 1, columnNumber: 52 }],
    },
  ]);
});

test('sends no device or user id', async () => {
  const [{ events }] = await reportError(new Error());

  expect([events[0].user, events[0].device.id]).toEqual([{}, undefined]);
});

test.each([
  ['a message', new Error('Failed query: insert\nparams: SECRET')],
  ['a message that reads as a stack frame', new Error('params: Meeting\n at SECRET (room:10:30)')],
  ['the message of a cause', new Error('', { cause: new Error('GET /stations?lat=SECRET') })],
  ['a cause that is not an Error', new Error('', { cause: { notes: 'SECRET' } })],
  ['a thrown string', 'SECRET'],
])('removes user data from %s', async (_name, error) => {
  const bodies = await reportError(error);

  expect(bodies).toHaveLength(1);
  expect(JSON.stringify(bodies)).not.toContain('SECRET');
});
