/** `1 trip`, `2 trips`. The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
