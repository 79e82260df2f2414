import ky, { type KyInstance } from 'ky';

const REQUEST_TIMEOUT_MS = 8000;

/** Callers must pass no `signal`: on Expo SDK 57 the retry would throw. */
export function createBackendClient(backendUrl: string): KyInstance {
  return ky.create({
    prefixUrl: backendUrl,
    // The native HTTP stack would otherwise keep a load balancer's cookie, which identifies the phone.
    credentials: 'omit',
    timeout: REQUEST_TIMEOUT_MS,
    retry: { limit: 1, methods: ['get', 'post'], retryOnTimeout: true, maxRetryAfter: 1000 },
    fetch: fetchCompleteResponse,
  });
}

/** ky's timeout ends when `fetch` resolves. Reading the body first makes it cover a stalled download too. */
async function fetchCompleteResponse(...fetchArguments: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...fetchArguments);
  const body = await response.text();
  return new Response(body || null, { status: response.status, headers: response.headers });
}
