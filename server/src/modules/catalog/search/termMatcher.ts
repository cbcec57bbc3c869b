import { getBaseSetNumber } from '../setNumber';
import { InvertedIndex } from './invertedIndex';
import type { SearchDocument } from './searchDocument';
import { SpellingIndex } from './spellingIndex';
import { tokenize } from './tokenize';

/** Each term takes two bits of a 32-bit mask. */
export const MAX_TERM_COUNT = 15;
const WHOLE_WORD_SHIFT = MAX_TERM_COUNT;

const MAX_JOINED_TERM_COUNT = 4;
const UNFINISHED_TERM_PATTERN = /^(.{1,2}|.*\dx)$/;
/** A similar word is searched too when it is this many times as frequent as the typed one. */
const CORRECTION_FREQUENCY_RATIO = 10;
const MAX_MISSPELLING_FREQUENCY = 20;

export interface TermMatches {
  /** One mask per document, valid until the next call of `matchTerms`. */
  masks: Int32Array;
  /** Set in a document's mask when every term matches in any way. */
  allTermsMask: number;
  /** Set in a document's mask when every term matches a whole word or number. */
  wholeWordsMask: number;
  /** The documents that match every term, unordered, and valid as long as `masks`. */
  matchingIndexes: Uint32Array;
}

/** Decides which of a query's terms each document matches. */
export class TermMatcher {
  private readonly spelling: SpellingIndex;
  private readonly matchingIndexes: Uint32Array;
  private matchCount = 0;
  private allTermsMask = 0;

  private constructor(
    private readonly words: InvertedIndex,
    private readonly compounds: InvertedIndex,
    private readonly numbers: InvertedIndex,
    private readonly masks: Int32Array,
  ) {
    this.spelling = new SpellingIndex(words.tokens);
    this.matchingIndexes = new Uint32Array(masks.length);
  }

  static async build(documents: readonly SearchDocument[]): Promise<TermMatcher> {
    return new TermMatcher(
      await InvertedIndex.build(documents, listWords),
      await InvertedIndex.build(documents, listCompounds),
      await InvertedIndex.build(documents, listNumberTokens),
      new Int32Array(documents.length),
    );
  }

  findByExactNumber(terms: readonly string[]): Uint32Array {
    return this.numbers.findExact(terms.join('-'));
  }

  matchTerms(terms: readonly string[]): TermMatches {
    this.masks.fill(0);
    this.matchCount = 0;
    this.allTermsMask = (1 << terms.length) - 1;
    terms.forEach((term, startIndex) => {
      const maxLength = Math.min(MAX_JOINED_TERM_COUNT, terms.length - startIndex);
      for (let length = 1; length <= maxLength; length += 1) {
        const termsMask = ((1 << length) - 1) << startIndex;
        this.markJoinedTerms(terms.slice(startIndex, startIndex + length), termsMask);
      }
      this.markCorrections(term, 1 << startIndex);
    });
    this.markUnfinishedTerm(terms);
    return {
      masks: this.masks,
      allTermsMask: this.allTermsMask,
      wholeWordsMask: this.allTermsMask << WHOLE_WORD_SHIFT,
      matchingIndexes: this.matchingIndexes.subarray(0, this.matchCount),
    };
  }

  /** Adjacent terms can be one word ("star fighter") or one number ("214.10-1"). */
  private markJoinedTerms(terms: readonly string[], termsMask: number): void {
    const word = terms.join('');
    const number = terms.join('-');
    const wholeWordMask = termsMask | (termsMask << WHOLE_WORD_SHIFT);
    this.markDocuments(this.words.findExact(word), wholeWordMask);
    // A plural or a possessive: "luke" is a whole word of "Luke's X-Wing".
    this.markDocuments(this.words.findExact(`${word}s`), wholeWordMask);
    this.markDocuments(this.compounds.findExact(word), wholeWordMask);
    this.markDocuments(this.numbers.findExact(number), wholeWordMask);
    this.markDocuments(this.numbers.findByPrefix(`${number}-`), wholeWordMask);
    this.markDocuments(this.words.findByPrefix(word), termsMask);
    this.markDocuments(this.numbers.findByPrefix(number), termsMask);
  }

  /** A last term such as "w" or "2x" is still being typed, so its prefix matches rank as words. */
  private markUnfinishedTerm(terms: readonly string[]): void {
    const lastTerm = terms.at(-1) ?? '';
    if (UNFINISHED_TERM_PATTERN.test(lastTerm)) {
      const wholeWordMask = 1 << (terms.length - 1 + WHOLE_WORD_SHIFT);
      this.markDocuments(this.words.findByPrefix(lastTerm), wholeWordMask);
    }
  }

  /** A rare term can be an unfinished compound ("starw") or a misspelling ("millenium"). */
  private markCorrections(term: string, termMask: number): void {
    const frequency = this.words.findByPrefix(term).length + this.compounds.findExact(term).length;
    if (frequency > MAX_MISSPELLING_FREQUENCY) {
      return;
    }
    const similarWords = this.spelling.findSimilarWords(term);
    const candidates = [
      this.compounds.findByPrefix(term),
      ...similarWords.map((word) => this.words.findExact(word)),
    ];
    for (const postings of candidates) {
      if (postings.length > frequency * CORRECTION_FREQUENCY_RATIO) {
        this.markDocuments(postings, termMask);
      }
    }
  }

  private markDocuments(postings: Uint32Array, mask: number): void {
    const { masks, allTermsMask } = this;
    for (let position = 0; position < postings.length; position += 1) {
      const documentIndex = postings[position] ?? 0;
      const previousMask = masks[documentIndex] ?? 0;
      masks[documentIndex] = previousMask | mask;
      const unmatchedTermsMask = allTermsMask & ~previousMask;
      if (unmatchedTermsMask !== 0 && (unmatchedTermsMask & ~mask) === 0) {
        this.matchingIndexes[this.matchCount] = documentIndex;
        this.matchCount += 1;
      }
    }
  }
}

function listWords({ item, subthemes }: SearchDocument): string[] {
  return tokenize(`${item.name}, ${item.theme ?? ''}, ${subthemes ?? ''}`);
}

/**
 * Lets "starwars" find "Star Wars" and "r2d2" find "R2-D2". Part names are long descriptions, so
 * only their hyphenated words are joined.
 */
function listCompounds(document: SearchDocument): string[] {
  if (document.item.type !== 'part') {
    return joinAdjacentWords(listWords(document));
  }
  const hyphenatedTexts = document.item.name.split(' ').filter((text) => text.includes('-'));
  return hyphenatedTexts.flatMap((text) => joinAdjacentWords(tokenize(text)));
}

function joinAdjacentWords(words: readonly string[]): string[] {
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1];
    return nextWord === undefined || /^\d/.test(word) ? [] : [word + nextWord];
  });
}

/** People leave out a set's variant suffix. "R2D2-1" without it is a name, not a number. */
function listNumberTokens({ item: { type, number } }: SearchDocument): string[] {
  const hasBaseNumber = type === 'set' && /^\d/.test(number);
  const numbers = hasBaseNumber ? [number, getBaseSetNumber(number)] : [number];
  return numbers.map((text) => tokenize(text).join('-'));
}
