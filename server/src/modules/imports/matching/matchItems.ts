import type { Database } from '../../../db/database';
import { normalizeKeyword } from '../../../files/table';
import type { CatalogSnapshot } from '../../catalog/catalogSnapshot';
import { findImportMappings, findPartIdsByDesignIds } from '../../catalog/mappingRepository';
import type { ItemSummary, ItemType } from '../../catalog/schemas';
import type { Numbering } from '../formats/layouts';
import type { ItemReference } from '../rows/readItemReference';

type LookupStep = 'element' | 'number' | 'setVariants' | 'BL' | 'BS' | 'LD' | 'designId';

// About 300 numbers mean a different part on each site, so a site's mapping precedes the number.
const STEPS_BY_NUMBERING: Record<Numbering, readonly LookupStep[]> = {
  rebrickable: ['number', 'element', 'setVariants'],
  bricklink: ['element', 'BL', 'number', 'setVariants', 'LD', 'designId'],
  brickset: ['element', 'BS', 'number', 'setVariants', 'BL', 'designId'],
  ldraw: ['LD', 'number', 'designId'],
  unspecified: ['element', 'number', 'setVariants', 'BS', 'BL', 'designId'],
};

const NUMBER_COLLATOR = new Intl.Collator('en', { numeric: true });

export interface MatchContext {
  database: Database;
  snapshot: CatalogSnapshot;
  numbering: Numbering;
}

interface BatchContext extends MatchContext {
  elements: ReadonlyMap<string, { itemId: string }>;
}

type Lookup = (reference: ItemReference) => (ItemSummary | undefined)[];

/**
 * Matches each reference by the first step that finds anything, with one query for each step.
 * One item is a match and several are an ambiguity; an unknown reference is absent.
 */
export async function matchItems(
  context: BatchContext,
  references: readonly ItemReference[],
): Promise<Map<ItemReference, ItemSummary[]>> {
  const itemsByReference = new Map<ItemReference, ItemSummary[]>();
  let unmatchedReferences = references;
  for (const step of STEPS_BY_NUMBERING[context.numbering]) {
    const findItems = await prepareLookup(context, step, unmatchedReferences);
    for (const reference of unmatchedReferences) {
      const items = findItems(reference)
        .filter((item) => item !== undefined)
        .filter((item) => listItemTypes(reference).includes(item.type));
      if (items.length > 0) {
        itemsByReference.set(reference, narrowItems(items, reference));
      }
    }
    unmatchedReferences = unmatchedReferences.filter((other) => !itemsByReference.has(other));
  }
  return itemsByReference;
}

export function listItemTypes({ itemType }: ItemReference): ItemType[] {
  return itemType === null ? ['set', 'minifig'] : [itemType];
}

async function prepareLookup(
  { database, snapshot, numbering, elements }: BatchContext,
  step: LookupStep,
  references: readonly ItemReference[],
): Promise<Lookup> {
  const listValues = (getValues: (reference: ItemReference) => string | string[]) =>
    references.flatMap(getValues).filter((value) => value !== '');
  switch (step) {
    case 'number':
      return (reference) =>
        listItemTypes(reference).map((type) => snapshot.findItemByNumber(type, reference.number));
    case 'setVariants':
      return ({ number }) => snapshot.findSetVariants(number);
    case 'element':
      return ({ elementId }) => [snapshot.findItem(elements.get(elementId)?.itemId ?? '')];
    case 'designId': {
      const designIds = listValues(({ number, itemType }) => (itemType === 'part' ? number : ''));
      const partIds = await findPartIdsByDesignIds(database, designIds);
      return ({ number }) => (partIds.get(number) ?? []).map((id) => snapshot.findItem(id));
    }
    default: {
      // Studio lists a part's LDraw number beside its BrickLink number.
      const isSecondNumber = step === 'LD' && numbering !== 'ldraw';
      const getNumbers = ({ number, ldrawNumber }: ItemReference) =>
        listSpellings(isSecondNumber ? ldrawNumber : number);
      const externalNumbers = listValues(getNumbers);
      const mappings = await findImportMappings(database, { system: step, externalNumbers });
      return (reference) =>
        getNumbers(reference)
          .map((number) => mappings.get(number))
          .find((targets) => targets !== undefined)
          ?.map(({ itemId }) => snapshot.findItem(itemId)) ?? [];
    }
  }
}

/** BrickLink widened minifig numbers to four digits, and old exports have three: sw453, sw0453. */
function listSpellings(number: string): string[] {
  const lowercaseNumber = number.toLowerCase();
  const [, prefix, digits] = /^([a-z]+)(\d{3}[a-z]*)$/.exec(lowercaseNumber) ?? [];
  return prefix && digits ? [lowercaseNumber, `${prefix}0${digits}`] : [lowercaseNumber];
}

/** Among several items, the one with the row's exact number or name decides. */
function narrowItems(candidates: ItemSummary[], { number, name }: ItemReference): ItemSummary[] {
  if (candidates.length === 1) {
    return candidates;
  }
  const items = [...new Set(candidates)];
  const nameKeyword = normalizeKeyword(name);
  const decidingLists = [
    items.filter((item) => item.number.toLowerCase() === number.toLowerCase()),
    items.filter((item) => normalizeKeyword(item.name) === nameKeyword),
    items.filter((item) => nameKeyword !== '' && normalizeKeyword(item.name).includes(nameKeyword)),
  ];
  return (
    decidingLists.find((list) => list.length === 1) ??
    items.toSorted((first, second) => NUMBER_COLLATOR.compare(first.number, second.number))
  );
}
