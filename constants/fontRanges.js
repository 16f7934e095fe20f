/** A browser gets the typeface's `everyday` characters at launch, and the `rare` when it meets one. */
export const ranges = {
  everyday: [
    [0x20, 0xff],
    [0x2000, 0x25ff],
  ],
  rare: [[0x100, 0x1fff]],
};
