/** A small stable hash, so that an item always gets the same artwork. */
export function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 272 + character.charCodeAt(0)) % 9973, 0);
}

export function selectByHash<Option>(options: readonly Option[], hash: number): Option {
  const option = options[hash % options.length];
  if (option === undefined) {
    throw new RangeError(`no option for hash ${hash} among ${options.length} options`);
  }
  return option;
}
