import type { Connectivity } from '../ports/connectivity';

type BackendResult<Reply> =
  { kind: 'answered'; reply: Reply } | { kind: 'offline' } | { kind: 'unavailable' };

/** Runs a backend call and distinguishes a missing connection from a failing backend. */
export async function requestBackend<Reply>(
  connectivity: Connectivity,
  sendRequest: () => Promise<Reply>,
): Promise<BackendResult<Reply>> {
  if (!(await connectivity.isOnline())) return { kind: 'offline' };
  try {
    return { kind: 'answered', reply: await sendRequest() };
  } catch {
    return (await connectivity.isOnline()) ? { kind: 'unavailable' } : { kind: 'offline' };
  }
}
