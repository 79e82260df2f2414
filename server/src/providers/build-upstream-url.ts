import { z } from 'zod';

/** `fetch` rejects a URL that has credentials. */
export const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .refine((url) => !/^\w+:\/\/[^/?#]*@/.test(url), 'must not contain credentials before the host');

/** Keeps the path prefix and the query string of `baseUrl`, where a hosted service takes its key. */
export function buildUpstreamUrl(
  baseUrl: string,
  path: string,
  parameters: Record<string, string | number | undefined> = {},
): URL {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}
