import type { CatalogFileReader } from './catalogFile';
import type { ParsedItem, ParsedItems } from './parsedItem';

const MOLD_RELATIONSHIP_TYPE = 'M';

/** Gives the same `moldGroupIndex` to parts that are mold variants, directly or through others. */
export async function readMoldGroups(
  readFile: CatalogFileReader,
  items: ParsedItems,
): Promise<void> {
  const groupByPart = new Map<ParsedItem, ParsedItem[]>();
  await readFile(
    {
      name: 'part_relationships',
      columns: ['rel_type', 'child_part_num', 'parent_part_num'],
      requirement: 'optional',
    },
    (row) => {
      const child = items.find('part', row.getText('child_part_num'));
      const parent = items.find('part', row.getText('parent_part_num'));
      if (!child || !parent) {
        return 'dangling';
      }
      if (row.getText('rel_type') === MOLD_RELATIONSHIP_TYPE) {
        const members = [parent, child].flatMap((part) => groupByPart.get(part) ?? [part]);
        const group = [...new Set(members)];
        for (const member of group) {
          groupByPart.set(member, group);
          member.moldGroupIndex = parent.index;
        }
      }
    },
  );
}
