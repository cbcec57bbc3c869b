/** A longer word is indexed and searched by its first MAX_TERM_LENGTH characters. */
export const MAX_TERM_LENGTH = 24;
const MAX_QUERY_TERM_COUNT = 8;

/** Matches one emoji, or one character of a script that puts no spaces between words. */
const STANDALONE_CHARACTER_PATTERN =
  /[\p{So}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;
const WORD_PATTERN = /[\p{L}\p{N}\p{So}]+/gu;
const PUNCTUATION_PATTERN = /[\p{P}\p{S}]/gu;
const HYPHENATED_WORD_PATTERN = /[\p{L}\p{N}]+(?:[-'’][\p{L}\p{N}]+)+/gu;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

function truncateWord(word: string, length = MAX_TERM_LENGTH): string {
  return Array.from(word).slice(0, length).join('');
}

function extractWords(normalizedText: string): string[] {
  const spacedText = normalizedText.replace(STANDALONE_CHARACTER_PATTERN, ' $& ');
  return (spacedText.match(WORD_PATTERN) ?? []).map((word) => truncateWord(word));
}

/** Returns `xwing` for `x-wing`, so that both spellings find it. */
function extractJoinedWords(normalizedText: string): string[] {
  return (normalizedText.match(HYPHENATED_WORD_PATTERN) ?? []).map((word) =>
    truncateWord(word.replace(PUNCTUATION_PATTERN, '')),
  );
}

function listPrefixes(word: string): string[] {
  return Array.from(word, (_character, index) => truncateWord(word, index + 1));
}

/**
 * Returns the terms under which a MOC is found. The title contributes every prefix of its words,
 * so that results appear while the user types; the description contributes whole words.
 */
export function extractIndexTerms(moc: { title: string; description: string }): Set<string> {
  const title = normalizeText(moc.title);
  const description = normalizeText(moc.description);
  return new Set([
    ...[...extractWords(title), ...extractJoinedWords(title)].flatMap(listPrefixes),
    ...(title.match(PUNCTUATION_PATTERN) ?? []),
    ...extractWords(description),
    ...extractJoinedWords(description),
  ]);
}

/** Returns the terms that a result must all have. Punctuation counts only if `query` has no word. */
export function extractQueryTerms(query: string): string[] {
  const normalizedQuery = normalizeText(query);
  const words = extractWords(normalizedQuery);
  const terms = words.length > 0 ? words : (normalizedQuery.match(PUNCTUATION_PATTERN) ?? []);
  return [...new Set(terms)].slice(0, MAX_QUERY_TERM_COUNT);
}
