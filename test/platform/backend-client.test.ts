import { createBackendClient } from '../../src/platform/backend-client';

const NEVER_SETTLED = new Promise(() => undefined);

/** Posts once, while `fetch` gives `responses` in order, and returns the outcome after `durationMs`. */
async function postWithResponses(responses, durationMs) {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => responses.shift());
  let outcome = 'pending';
  createBackendClient('http://backend.test')
    .post('routes', { json: {} })
    .json()
    .then(
      (body) => (outcome = body),
      (error) => (outcome = error.name),
    );
  await jest.advanceTimersByTimeAsync(durationMs);
  return { outcome, requestCount: global.fetch.mock.calls.length };
}

test('waits 8 s for a reply', async () => {
  expect(await postWithResponses([NEVER_SETTLED], 7999)).toEqual({ outcome: 'pending', requestCount: 1 });
});

test('retries after a timeout', async () => {
  const responses = [NEVER_SETTLED, Response.json({ routes: [] })];

  expect(await postWithResponses(responses, 8500)).toEqual({ outcome: { routes: [] }, requestCount: 2 });
});

test('fails after one retry', async () => {
  const responses = [503, 503, 200].map((status) => Response.json({}, { status }));

  expect(await postWithResponses(responses, 60_000)).toEqual({ outcome: 'HTTPError', requestCount: 2 });
});

test('times out when the body stalls after the headers', async () => {
  const stalledResponse = { status: 200, text: () => NEVER_SETTLED };

  expect(await postWithResponses([stalledResponse, stalledResponse], 17_000)).toEqual({
    outcome: 'TimeoutError',
    requestCount: 2,
  });
});

test('neither sends nor stores cookies', async () => {
  await postWithResponses([Response.json({})], 0);

  expect(global.fetch.mock.lastCall[0].credentials).toBe('omit');
});
