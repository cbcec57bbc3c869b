import type { ItemType } from '../../catalog/schemas';
import type { ImportFormat } from '../schemas';
import type { Column } from './columnNames';

/** Whose item and color numbers a file uses. `unspecified` tries the catalog's own first. */
export type Numbering = 'rebrickable' | 'bricklink' | 'brickset' | 'ldraw' | 'unspecified';

export interface Layout {
  format: ImportFormat;
  numbering: Numbering;
  /** Replaces the entries of COLUMN_NAMES that mean something else in this layout. */
  columnNames?: Partial<Record<Column, readonly string[]>>;
  itemType?: ItemType;
  /** Set where the format defines what a spreadsheet would leave to a question. */
  isNewSealed?: boolean;
  priceBasis?: 'per_item' | 'total';
  decimalSeparator?: '.';
  /** Marketplaces write 0 for a price that was never entered. */
  isZeroPriceAbsent?: boolean;
}

const MARKETPLACE_LAYOUT = {
  numbering: 'bricklink',
  priceBasis: 'per_item',
  decimalSeparator: '.',
  isZeroPriceAbsent: true,
  // PRICE is a seller's asking price, and the cost field is what was paid for each piece.
  columnNames: {
    number: ['item id'],
    unitPrice: ['my cost', 'cost'],
    purchasePrice: [],
    listedPrice: ['price'],
    wishlistQuantity: ['min qty'],
    name: ['item name'],
    comments: ['comments', 'description'],
    isSpare: ['extra'],
  },
} as const;

export const LAYOUTS = {
  studshelf: {
    format: 'studshelf_csv',
    numbering: 'rebrickable',
    priceBasis: 'total',
    columnNames: { createdAt: ['created at'] },
  },
  bricksetSets: { format: 'brickset_sets', numbering: 'brickset', priceBasis: 'per_item' },
  bricksetMinifigs: {
    format: 'brickset_minifigs',
    numbering: 'brickset',
    itemType: 'minifig',
    // Figures owned in sets arrive with their sets.
    columnNames: { quantity: ['owned loose', 'qty owned loose'] },
  },
  // Every row repeats the number of the set that the parts belong to.
  bricksetInventory: {
    format: 'spreadsheet',
    numbering: 'unspecified',
    itemType: 'part',
    columnNames: { number: ['design id'], elementId: ['element id', 'part id'] },
  },
  brickEconomy: {
    format: 'brickeconomy',
    numbering: 'unspecified',
    isNewSealed: true,
    priceBasis: 'per_item',
  },
  rebrickableSets: { format: 'rebrickable_sets', numbering: 'rebrickable' },
  rebrickableParts: { format: 'rebrickable_parts', numbering: 'rebrickable', itemType: 'part' },
  studio: { format: 'studio_parts', numbering: 'bricklink', itemType: 'part' },
  brickLink: { format: 'bricklink_xml', ...MARKETPLACE_LAYOUT },
  brickLinkInventory: {
    format: 'spreadsheet',
    numbering: 'bricklink',
    columnNames: { isSpare: ['extra'] },
  },
  brickStore: { format: 'brickstore', ...MARKETPLACE_LAYOUT },
  leoCad: {
    format: 'ldraw',
    numbering: 'ldraw',
    itemType: 'part',
    columnNames: { colorId: ['color code'], colorName: ['color'] },
  },
  ldraw: { format: 'ldraw', numbering: 'ldraw', itemType: 'part' },
  spreadsheet: { format: 'spreadsheet', numbering: 'unspecified' },
  numberList: { format: 'number_list', numbering: 'unspecified' },
} satisfies Record<string, Layout>;

/**
 * The first entry whose names are all in a header decides its layout. The XML and LDraw layouts
 * are listed so that their unmatched rows, which are saved as CSV, can be imported again.
 */
export const LAYOUT_SIGNATURES: readonly { names: readonly string[]; layout: Layout }[] = [
  { names: ['number', 'wear grade', 'is sale shared'], layout: LAYOUTS.studshelf },
  { names: ['owned loose'], layout: LAYOUTS.bricksetMinifigs },
  { names: ['qty owned loose'], layout: LAYOUTS.bricksetMinifigs },
  { names: ['number', 'qty owned', 'subtheme'], layout: LAYOUTS.bricksetSets },
  { names: ['number', 'qty wanted', 'subtheme'], layout: LAYOUTS.bricksetSets },
  { names: ['number', 'condition now'], layout: LAYOUTS.bricksetSets },
  { names: ['number', 'retail', 'paid', 'value'], layout: LAYOUTS.brickEconomy },
  { names: ['set number', 'includes spares'], layout: LAYOUTS.rebrickableSets },
  { names: ['set number', 'inventory ver'], layout: LAYOUTS.rebrickableSets },
  { names: ['set number', 'design id'], layout: LAYOUTS.bricksetInventory },
  { names: ['item no', 'match id'], layout: LAYOUTS.brickLinkInventory },
  { names: ['part id', 'color', 'color code'], layout: LAYOUTS.leoCad },
  { names: ['bl item no'], layout: LAYOUTS.studio },
  { names: ['item id', 'item type id'], layout: LAYOUTS.brickStore },
  { names: ['item id', 'item type'], layout: LAYOUTS.brickLink },
  { names: ['ldraw file'], layout: LAYOUTS.ldraw },
  { names: ['part', 'color', 'quantity'], layout: LAYOUTS.rebrickableParts },
];
