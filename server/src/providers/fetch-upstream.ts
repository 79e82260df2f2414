import { z } from 'zod';
import { UpstreamError, UpstreamTimeoutError } from './upstream-error';

const DEFAULT_MAX_BODY_BYTES = 4 * 1024 * 1024;

interface UpstreamRequest {
  /** Names the provider in errors, which never include `url`. */
  providerName: string;
  url: URL | string;
  /** From `AbortSignal.timeout`. Covers the response body too. */
  signal: AbortSignal;
  headers?: Record<string, string>;
  /** If set, the request is a POST with this JSON body. */
  json?: unknown;
  /** Error statuses whose body the caller reads. */
  acceptedErrorStatuses?: number[];
  /** Applies after decompression. */
  maxBodyBytes?: number;
}

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

/** Throws `UpstreamError` on a network error, a timeout, an error status or an oversized body. */
export async function fetchUpstream(request: UpstreamRequest): Promise<{ status: number; body: Buffer }> {
  const { providerName, url, signal, json, acceptedErrorStatuses = [] } = request;
  const headers = new Headers({ 'user-agent': 'fuel-route-planner', ...request.headers });
  if (json !== undefined) headers.set('content-type', 'application/json');

  try {
    const method = json === undefined ? 'GET' : 'POST';
    const response = await fetch(url, { method, headers, body: JSON.stringify(json), signal });
    const body = await readBody(response, request);
    if (!response.ok && !acceptedErrorStatuses.includes(response.status)) {
      throw new UpstreamError(providerName, `responded with status ${response.status}`);
    }
    return { status: response.status, body };
  } catch (error) {
    if (error instanceof UpstreamError) throw error;
    if (signal.aborted) throw new UpstreamTimeoutError(providerName);
    const errorCode = networkErrorSchema.safeParse(error).data?.cause.code ?? 'unknown';
    throw new UpstreamError(providerName, `request failed with code ${errorCode}`);
  }
}

/** Like `fetchUpstream`, and also throws `UpstreamError` if the body is not JSON that matches `schema`. */
export async function fetchUpstreamJson<T>(request: UpstreamRequest, schema: z.ZodType<T>): Promise<T> {
  const { body } = await fetchUpstream(request);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch (error) {
    const path = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : undefined;
    throw new UpstreamError(request.providerName, `response is malformed${path ? ` at ${path}` : ''}`);
  }
}

async function readBody(response: Response, request: UpstreamRequest): Promise<Buffer> {
  const { providerName, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = request;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) {
      throw new UpstreamError(providerName, `response exceeds ${maxBodyBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
