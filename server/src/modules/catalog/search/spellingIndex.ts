import { distance } from 'fastest-levenshtein';

import { appendToGroup } from '../appendToGroup';

// Shorter words are within one edit of too many others.
const MIN_WORD_LENGTH = 4;
const LETTERS_PATTERN = /^\p{L}+$/u;

/** Finds the catalog's words that differ from a typed word by one letter. */
export class SpellingIndex {
  // One edit leaves the first or the last letter as it is, so only those words are compared.
  private readonly wordsByEdgeKey = new Map<string, string[]>();

  constructor(words: readonly string[]) {
    for (const word of words.filter(isCorrectable)) {
      for (const edgeKey of listEdgeKeys(word, word.length)) {
        appendToGroup(this.wordsByEdgeKey, edgeKey, word);
      }
    }
  }

  findSimilarWords(word: string): string[] {
    if (!isCorrectable(word)) {
      return [];
    }
    const transpositions = listTranspositions(word);
    const similarWords = [word.length - 1, word.length, word.length + 1]
      .flatMap((length) => listEdgeKeys(word, length))
      .flatMap((edgeKey) =>
        (this.wordsByEdgeKey.get(edgeKey) ?? []).filter(
          (candidate) => distance(word, candidate) === 1 || transpositions.includes(candidate),
        ),
      );
    return [...new Set(similarWords)];
  }
}

function isCorrectable(word: string): boolean {
  return word.length >= MIN_WORD_LENGTH && LETTERS_PATTERN.test(word);
}

function listEdgeKeys(word: string, length: number): string[] {
  return [`${word.slice(0, 1)}${length}`, `${length}${word.slice(-1)}`];
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
