/** The script of the screens that load on demand. */
export const SECOND_SCRIPT = /\/otherScreens-\w+\.js$/;

/** Gives a function for the bytes that a page has taken off the wire, but for that script. */
export function watchDownloads(page) {
  const sizes = [];
  page.on('requestfinished', request => {
    if (!SECOND_SCRIPT.test(request.url())) sizes.push(request.sizes());
  });
  return async () =>
    (await Promise.all(sizes)).reduce(
      (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
      0,
    );
}
