import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Harmless words and names that contain a pattern of the library's data set. */
const ALLOWED_TERMS = [
  'annals',
  'assy',
  'bastard sword',
  'blue tit',
  'booby trap',
  'booby-trap',
  'coal tit',
  'cockpit',
  'cumin',
  'cummings',
  'cummins',
  'dick grayson',
  'dick tracy',
  'dickinson',
  'dickson',
  'fagin',
  'footed booby',
  'fu manchu',
  'fukuda',
  'fukuoka',
  'fukushima',
  'great tit',
  'moby dick',
  'moby-dick',
  'penistone',
  'pissarro',
  'pussy willow',
  'pussycat',
  'rapeseed',
  'retardant',
  'retarder',
  'shiitake',
  'trafficking',
  'wankel',
];

/** Set, part and model numbers: the matcher would read `4455` or `A55` as leetspeak. */
const IDENTIFIER_PATTERN = /\b[a-z]?\d{2,}[a-z]?\b/giu;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();

const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  ...englishRecommendedTransformers,
});

export function hasObjectionableWords(text: string): boolean {
  return matcher.hasMatch(text.replace(IDENTIFIER_PATTERN, ' '));
}
