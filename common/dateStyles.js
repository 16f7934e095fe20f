/** The month comes first in both; they differ in the clock. */
export const dateStyles = ['us12', 'us24'];

/** A device's date style. Outside the US there is none, and each language keeps its own. */
export function dateStyleOf({ regionCode, uses24hourClock }) {
  if (regionCode !== 'US') return undefined;
  return uses24hourClock ? 'us24' : 'us12';
}
