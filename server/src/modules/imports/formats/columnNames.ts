import type { ItemType } from '../../catalog/schemas';

interface NumberColumn {
  names: readonly string[];
  /** Null lets a number be a set or a minifig, because lists of sets often hold both. */
  itemType: ItemType | null;
}

function addNumberSuffixes(...nouns: string[]): string[] {
  return nouns.flatMap((noun) =>
    ['number', 'no', 'num', 'nr', 'nummer', 'id'].map((suffix) => `${noun} ${suffix}`),
  );
}

/** In order of preference: beside "Number", a column "Set" holds names and "No." counts rows. */
export const NUMBER_COLUMNS: readonly NumberColumn[] = [
  { names: [...addNumberSuffixes('part'), 'bl item no', 'ldraw file'], itemType: 'part' },
  { names: addNumberSuffixes('minifig', 'minifigure', 'fig'), itemType: 'minifig' },
  { names: ['set number', 'item number', 'number'], itemType: null },
  { names: addNumberSuffixes('set', 'lego set', 'lego', 'item', 'artikel'), itemType: null },
  { names: ['part', 'design id', 'element id'], itemType: 'part' },
  { names: ['nummer', 'numéro', 'set', 'item', 'no', 'nr'], itemType: null },
];

/** Header names of each column, in order of preference. */
export const COLUMN_NAMES = {
  itemType: ['item type', 'item type id', 'type'],
  variant: ['variant', 'number variant'],
  name: ['name', 'set name', 'minifig name', 'part name', 'item name', 'title', 'description'],
  elementId: ['element id', 'element'],
  ldrawNumber: ['ldraw id'],
  colorId: ['color id', 'colour id', 'bl color id', 'color', 'colour', 'farbe'],
  colorName: ['color name', 'colour name'],
  quantity: [
    'quantity',
    'qty',
    'qty owned',
    'quantity owned',
    'number owned',
    'copies',
    'count',
    'anzahl',
    'menge',
    'aantal',
    'quantité',
  ],
  newQuantity: ['qty owned new'],
  wishlistQuantity: ['qty wanted', 'quantity wanted'],
  isOwned: ['owned', 'own'],
  isWishlist: ['wanted', 'want', 'wishlist'],
  isSpare: ['is spare', 'spare'],
  isAlternate: ['alternate'],
  isCounterpart: ['counterpart'],
  isSold: ['sold'],
  status: ['status'],
  condition: ['condition now', 'condition', 'zustand', 'état'],
  subcondition: ['subcondition'],
  sealed: ['sealed'],
  completeness: ['completeness', 'complete'],
  boxCondition: ['box condition', 'box', 'has box'],
  instructionsPresent: ['instructions present', 'instructions', 'has instructions'],
  wearGrade: ['wear grade', 'wear'],
  yellowing: ['yellowing'],
  stickersApplied: ['stickers applied'],
  isKeptBuilt: ['is kept built', 'kept built', 'built'],
  missingPartsNote: ['missing parts note', 'missing parts', 'missing pieces'],
  missingParts: ['missing parts list'],
  unitPrice: ['unit price', 'price each', 'paid each', 'price per item', 'cost each', 'unit cost'],
  totalPrice: ['total paid', 'total price', 'total cost'],
  purchasePrice: [
    'purchase price',
    'price paid',
    'paid',
    'amount paid',
    'bought for',
    'cost',
    'price',
    'kaufpreis',
    'preis',
    'prix',
  ],
  listedPrice: [],
  purchaseCurrency: ['purchase currency', 'currency', 'währung'],
  purchaseDate: [
    'purchase date',
    'date purchased',
    'purchased on',
    'purchased',
    'date acquired',
    'acquired',
    'date bought',
    'bought on',
    'bought',
    'kaufdatum',
    'date',
    'datum',
  ],
  soldAt: ['sold at', 'sold on', 'date sold', 'sold date', 'sale date'],
  salePrice: ['sale price', 'sold for', 'sold price'],
  saleCurrency: ['sale currency', 'currency'],
  isSaleShared: ['is sale shared'],
  location: ['location', 'storage location', 'storage', 'stored', 'where', 'shelf', 'lagerort'],
  notes: ['user notes', 'my notes', 'notes', 'note', 'remarks', 'notizen'],
  comments: ['comments', 'comment'],
  createdAt: [],
} as const satisfies Record<string, readonly string[]>;

export type Column = keyof typeof COLUMN_NAMES | 'number';
