import type { ItemSummary } from '../schemas';
import type { SearchDocument } from './searchDocument';

const MERCHANDISE_THEMES: readonly (string | null)[] = ['Gear', 'Books'];
const GROUP_BY_TYPE = { set: 0, minifig: 1, part: 2 };
const MERCHANDISE_GROUP = 3;
/** Larger than any score, so that the group decides first. */
const GROUP_WEIGHT = 10_000_000;

/** In the browsing order, a year of age costs as much as about 30% fewer pieces. */
const SCORE_PER_DOUBLING = 100;
const SCORE_PER_YEAR = 50;

/** Sets, then minifigs, then parts, then gear and books; larger or more common items first. */
export function getRelevanceKey(document: SearchDocument): number {
  return getGroup(document.item) * GROUP_WEIGHT - getSize(document);
}

/** The order without a query: recent large sets, recent common minifigs, common parts. */
export function getBrowsingKey(document: SearchDocument): number {
  const { item } = document;
  const sizeScore = Math.round(Math.log2(getSize(document) + 1) * SCORE_PER_DOUBLING);
  const recencyScore = item.type === 'part' ? 0 : (item.year ?? 0) * SCORE_PER_YEAR;
  return getGroup(item) * GROUP_WEIGHT - sizeScore - recencyScore;
}

function getGroup(item: ItemSummary): number {
  const isMerchandise = item.type === 'set' && MERCHANDISE_THEMES.includes(item.theme);
  return isMerchandise ? MERCHANDISE_GROUP : GROUP_BY_TYPE[item.type];
}

function getSize({ item, appearanceCount }: SearchDocument): number {
  return item.type === 'set' ? (item.pieces ?? 0) : appearanceCount;
}
