import type { CatalogSnapshot } from '../../catalog/catalogSnapshot';
import type { ItemSummary } from '../../catalog/schemas';
import type { ItemReference } from '../rows/readItemReference';
import { listItemTypes } from './matchItems';

const MAX_SUGGESTION_COUNT = 3;
const MAX_QUERY_LENGTH = 100;

/** Suggests items for an unknown number, best first: by the row's name, then by a similar number. */
export function suggestItems(snapshot: CatalogSnapshot, reference: ItemReference): ItemSummary[] {
  const searchItems = (query: string) =>
    listItemTypes(reference).flatMap(
      (type) => snapshot.search({ query, type, limit: MAX_SUGGESTION_COUNT }).items,
    );
  // Sites describe a figure differently after its name: "Yoda (Olive Green), Open Robe".
  const name = reference.name.slice(0, MAX_QUERY_LENGTH);
  const [shortName = ''] = name.split(/[,(]| - /);
  for (const query of new Set([name, shortName])) {
    const items = /\p{L}/u.test(query) ? searchItems(query) : [];
    if (items.length > 0) {
      return items.slice(0, MAX_SUGGESTION_COUNT);
    }
  }
  const leadingDigits = getLeadingDigits(reference.number);
  return leadingDigits === undefined
    ? []
    : searchItems(leadingDigits).filter((item) => getLeadingDigits(item.number) === leadingDigits);
}

function getLeadingDigits(number: string): string | undefined {
  return /^\d{3,}/.exec(number)?.[0];
}
