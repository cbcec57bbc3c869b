import { PAGE_SIZE } from '../../../http/schemas';
import { forEachInSlices } from '../forEachInSlices';
import type { CatalogSort, ItemSummary } from '../schemas';
import { ItemFilter } from './itemFilter';
import type { ItemFilters } from './itemFilter';
import { getBrowsingKey, getRelevanceKey } from './ranking';
import type { SearchDocument } from './searchDocument';
import { sortIndexesByKey, sortIndexesByText } from './sorting';
import { MAX_TERM_COUNT, TermMatcher } from './termMatcher';
import { tokenize, tokenizeWithoutBrand } from './tokenize';

const UNKNOWN_YEAR_KEY = 10_000;
/** Above this count, scanning every item in order is faster than sorting the matches. */
const MAX_SORTED_MATCH_COUNT = 5000;

export interface SearchRequest extends ItemFilters {
  query: string;
  sort?: CatalogSort | undefined;
  offset?: number;
  limit?: number;
}

export interface SearchResult {
  items: ItemSummary[];
  totalCount: number;
}

type SortOrders = Record<CatalogSort | 'browsing', Uint32Array>;

export class SearchIndex {
  private readonly filter: ItemFilter;

  private constructor(
    /** In relevance order; an item's index here is its document index. */
    readonly items: readonly ItemSummary[],
    private readonly nameLengths: Uint16Array,
    private readonly orders: SortOrders,
    private readonly matcher: TermMatcher,
  ) {
    this.filter = new ItemFilter(items);
  }

  static async build(unsortedDocuments: readonly SearchDocument[]): Promise<SearchIndex> {
    const relevanceOrder = await sortIndexesByKey(unsortedDocuments, getRelevanceKey);
    const documents = selectByIndexes(unsortedDocuments, relevanceOrder);
    const items = documents.map(({ item }) => item);

    const nameLengths = new Uint16Array(items.length);
    const sortNames: string[] = [];
    await forEachInSlices(items, ({ name }, index) => {
      nameLengths[index] = tokenizeWithoutBrand(name).join('').length;
      sortNames.push(tokenize(name).join(' '));
    });
    const orders: SortOrders = {
      relevance: relevanceOrder.map((_, index) => index),
      browsing: await sortIndexesByKey(documents, getBrowsingKey),
      newest: await sortIndexesByKey(items, ({ year }) => -(year ?? 0)),
      oldest: await sortIndexesByKey(items, ({ year }) => year ?? UNKNOWN_YEAR_KEY),
      pieces: await sortIndexesByKey(items, ({ pieces }) => -(pieces ?? 0)),
      name: await sortIndexesByText(sortNames),
    };
    return new SearchIndex(items, nameLengths, orders, await TermMatcher.build(documents));
  }

  search(request: SearchRequest): SearchResult {
    const { query, sort = 'relevance', offset = 0, limit = PAGE_SIZE } = request;
    const terms = tokenizeWithoutBrand(query).slice(0, MAX_TERM_COUNT);
    if (terms.length === 0 && query.trim() !== '') {
      return { items: [], totalCount: 0 };
    }
    const isRanked = sort === 'relevance' && terms.length > 0;
    const { masks, allTermsMask, wholeWordsMask, matchingIndexes } = this.matcher.matchTerms(terms);
    // Ascending document indexes are the relevance order.
    const order =
      isRanked && matchingIndexes.length <= MAX_SORTED_MATCH_COUNT
        ? matchingIndexes.sort()
        : this.orders[sort === 'relevance' && !isRanked ? 'browsing' : sort];
    const passesFilters = this.filter.createPredicate(request);
    const getWholeWordTier = this.createWholeWordRanking(terms);

    // Exact number, exact name, whole words, other matches.
    const tiers: [number[], number[], number[], number[]] = [[], [], [], []];
    let totalCount = 0;
    // An indexed loop, because iterating with for-of takes ten times as long here.
    for (let position = 0; position < order.length; position += 1) {
      const index = order[position] ?? 0;
      const mask = masks[index] ?? 0;
      if ((mask & allTermsMask) === allTermsMask && passesFilters(index)) {
        const hasWholeWords = isRanked && (mask & wholeWordsMask) === wholeWordsMask;
        const tier = tiers[hasWholeWords ? getWholeWordTier(index) : 3];
        if (tier.length < offset + limit) {
          tier.push(index);
        }
        totalCount += 1;
      }
    }
    const pageIndexes = tiers.flat().slice(offset, offset + limit);
    return { items: selectByIndexes(this.items, pageIndexes), totalCount };
  }

  private createWholeWordRanking(terms: readonly string[]): (index: number) => 0 | 1 | 2 {
    const exactNumberIndexes = new Set(this.matcher.findByExactNumber(terms));
    const queryLength = terms.join('').length;
    return (index) => {
      if (exactNumberIndexes.has(index)) {
        return 0;
      }
      // Comparing lengths first avoids tokenizing the name of every match.
      const hasQueryLength = this.nameLengths[index] === queryLength;
      return hasQueryLength && isSameName(this.items[index]?.name ?? '', terms) ? 1 : 2;
    };
  }
}

function isSameName(name: string, terms: readonly string[]): boolean {
  const words = tokenizeWithoutBrand(name);
  return words.join('') === terms.join('') || words.sort().join() === [...terms].sort().join();
}

function selectByIndexes<Value>(values: readonly Value[], indexes: Iterable<number>): Value[] {
  return Array.from(indexes, (index) => values[index]).filter((value) => value !== undefined);
}
