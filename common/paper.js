/** Around every printed page, in points. */
export const PAGE_MARGIN = 34;
