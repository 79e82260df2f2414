/** The fakes pass files to each other as data URIs, which an `Image` can also show. */
import { strFromU8, strToU8 } from 'fflate';

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

export function encodeDataUri(name: string, bytes: Uint8Array): string {
  return `data:application/octet-stream;name=${encodeURIComponent(name)};base64,${encodeBase64(bytes)}`;
}

export function decodeDataUri(uri: string): { name: string; bytes: Uint8Array } {
  const [header = '', base64 = ''] = uri.split(',');
  const name = decodeURIComponent(/;name=([^;]*)/.exec(header)?.[1] ?? '');
  return { name, bytes: strToU8(atob(base64), true) };
}
