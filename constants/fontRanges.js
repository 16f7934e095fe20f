/** A browser gets the typeface's `everyday` characters at launch, and the `rare` when it meets one. */
export const ranges = {
  everyday: [
    [0x20, 0xbf],
    [0xd7, 0xd7],
    [0x2000, 0x25ff],
  ],
  rare: [
    [0xc0, 0xd6],
    [0xd8, 0x1fff],
  ],
};
