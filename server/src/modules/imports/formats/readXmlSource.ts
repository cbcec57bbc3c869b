import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { createLineCounter } from '../../../files/createLineCounter';
import type { TableRow } from '../../../files/table';
import { ImportFileError } from '../ImportFileError';
import { assertRowCountWithinLimit } from './assertWithinLimits';
import { LAYOUTS } from './layouts';
import type { SourceTable } from './sourceTable';

const BRICKLINK_TAGS = [
  'ITEMTYPE',
  'ITEMID',
  'COLOR',
  'QTY',
  'MINQTY',
  'CONDITION',
  'SUBCONDITION',
  'MYCOST',
  'PRICE',
  'REMARKS',
  'DESCRIPTION',
  'EXTRA',
  'ALTERNATE',
  'COUNTERPART',
];
const BRICKSTORE_TAGS = [
  'ItemTypeID',
  'ItemID',
  'ItemName',
  'ColorID',
  'ColorName',
  'Qty',
  'Status',
  'Condition',
  'SubCondition',
  'Cost',
  'Price',
  'Currency',
  'Remarks',
  'Comments',
];

const INVENTORY_START_TAG = /<inventory[\s/>]/i;
const ITEM_START_TAG = /<item[\s/>]/gi;
const COMMENT = /<!--.*?(?:-->|$)/gs;
// BrickLink accepts and writes a bare ampersand, which XML forbids.
const BARE_AMPERSAND = /&(?!#?\w{1,10};)/g;

const parser = new XMLParser({
  parseTagValue: false,
  // No callback reads the path, and building it as text for each tag is slow.
  jPath: false,
  htmlEntities: true,
  ignoreAttributes: (name) => name !== 'Currency',
  attributeNamePrefix: '',
  transformTagName: (tagName) => tagName.toLowerCase(),
  isArray: (tagName) => tagName === 'item',
});

/** Reads BrickLink XML or a BrickStore file. Returns null for XML with another root element. */
export function readXmlSource(text: string): SourceTable | null {
  assertNoEntityDeclaration(text);
  if (!INVENTORY_START_TAG.test(text)) {
    return null;
  }
  const itemLineNumbers = listItemLineNumbers(text);
  if (itemLineNumbers.length === 0) {
    return { layout: LAYOUTS.brickLink, headerCells: [], rows: [] };
  }
  const document = parseXml(text);
  const brickStoreRoot = getChild(document, 'brickstorexml') ?? getChild(document, 'brickstockxml');
  const inventory = getChild(brickStoreRoot ?? document, 'inventory');
  if (inventory === undefined) {
    return null;
  }
  const items = getChild(inventory, 'item');
  const tags = brickStoreRoot ? BRICKSTORE_TAGS : BRICKLINK_TAGS;
  const fields = tags.map((tag) => ({
    key: tag.toLowerCase(),
    fallback: getChild(inventory, tag),
  }));
  const rows = (Array.isArray(items) ? items : []).map((item: unknown, index) => ({
    lineNumber: itemLineNumbers[index] ?? 1,
    cells: fields.map(({ key, fallback }) => {
      const value = getChild(item, key) ?? fallback;
      return typeof value === 'string' ? value : '';
    }),
  }));
  return brickStoreRoot
    ? { layout: LAYOUTS.brickStore, headerCells: tags, rows }
    : { layout: LAYOUTS.brickLink, headerCells: tags, rows: rows.map(fillWishlistQuantity) };
}

/** An item with no QTY is from a wanted list, where a missing MINQTY or -1 means "any". */
function fillWishlistQuantity(row: TableRow): TableRow {
  const minQuantityIndex = BRICKLINK_TAGS.indexOf('MINQTY');
  const hasQuantity = row.cells[BRICKLINK_TAGS.indexOf('QTY')] !== '';
  const hasMinQuantity = !['', '-1'].includes(row.cells[minQuantityIndex] ?? '');
  return hasQuantity || hasMinQuantity
    ? row
    : { ...row, cells: row.cells.with(minQuantityIndex, '1') };
}

function listItemLineNumbers(text: string): number[] {
  const uncommentedText = text.replace(COMMENT, (comment) => comment.replace(/[^\n]/g, ''));
  const getLineNumber = createLineCounter(uncommentedText);
  const lineNumbers: number[] = [];
  for (const match of uncommentedText.matchAll(ITEM_START_TAG)) {
    lineNumbers.push(getLineNumber(match.index));
    assertRowCountWithinLimit(lineNumbers.length);
  }
  return lineNumbers;
}

function assertNoEntityDeclaration(text: string): void {
  const entityOffset = text.search(/<!ENTITY/i);
  if (entityOffset !== -1) {
    const lineNumber = createLineCounter(text)(entityOffset);
    throw new ImportFileError('xml_entities', 'entity declarations are refused', lineNumber);
  }
}

function parseXml(text: string): unknown {
  // The parser accepts a truncated file, which would lose its last items silently.
  const validation = XMLValidator.validate(text.replace(BARE_AMPERSAND, '&amp;'));
  if (validation !== true) {
    throw new ImportFileError('damaged_file', 'XML is not well-formed', validation.err.line);
  }
  try {
    return parser.parse(text);
  } catch {
    throw new ImportFileError('damaged_file', 'XML could not be parsed');
  }
}

function getChild(node: unknown, name: string): unknown {
  return typeof node === 'object' && node !== null ? Reflect.get(node, name) : undefined;
}
