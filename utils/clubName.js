/** Lets a line end where katakana begins, as in 青葉中央/ロータリークラブ. */
export const breakable = name =>
  name.replace(/([ぁ-ゖ一-鿿])(?=[ァ-ヺ][ァ-ヺー]{2})/g, '$1\u200b');
