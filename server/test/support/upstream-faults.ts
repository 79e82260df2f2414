import type { ServerResponse } from 'node:http';
import { sendJson } from '../../../dev/loopback-server';

type Faults = Record<string, (response: ServerResponse) => unknown>;

const OVERSIZED_BODY = Buffer.alloc(4 * 1024 * 1024 + 1, ' ');

/** Ways in which an HTTP provider fails at once. */
export const IMMEDIATE_FAULTS: Faults = {
  'an empty body': (response) => response.end(),
  'an HTML page': (response) => response.end('<html>Maintenance</html>'),
  'JSON of another shape': (response) =>
    sendJson(response, { trip: 1, routes: [{}], features: 'x', items: [1] }),
  'status 429': (response) => sendJson(response, { error: 'Too Many Requests' }, 429),
  'status 500': (response) => sendJson(response, { error: 'Internal Server Error' }, 500),
  'a connection reset': (response) => response.destroy(),
  'an oversized body': (response) => response.write(OVERSIZED_BODY),
};

/** Ways in which an HTTP provider never finishes its response. */
export const HANGING_FAULTS: Faults = {
  'no response': () => {},
  'an unfinished body': (response) => response.write('{"trip":'),
};
