/**
 * Splits text into lowercase words without accents or punctuation.
 * A dimension is one word: "Brick 2 x 4" and "brick 2x4" both give ["brick", "2x4"].
 */
export function tokenize(text: string): string[] {
  const normalizedText = text
    .replace(/[™®©]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/(?<=\d) ?[x×] ?(?=\d|$)/g, 'x');
  return normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Tokenizes a query or a name, without a leading "lego" unless that is the only word. */
export function tokenizeWithoutBrand(text: string): string[] {
  const words = tokenize(text);
  return words.length > 1 && words[0] === 'lego' ? words.slice(1) : words;
}
