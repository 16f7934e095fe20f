/** What the device has stored, or `undefined` if that is missing or damaged. */
export function parseStored(json) {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}
