import type { ImportRowError, ImportRowErrorCode } from '@/types/imports';

interface RowErrorText {
  reason: string;
  action: string;
  advice: string;
}

export const ROW_ERROR_TEXTS: Record<ImportRowErrorCode, RowErrorText> = {
  unknown_item: {
    reason: 'Number not found',
    action: 'Search',
    advice: 'This number isn’t in the catalogue. Choose the item that the row means.',
  },
  missing_number: {
    reason: 'No number',
    action: 'Search',
    advice: 'This row has no set or part number. Choose the item that it means.',
  },
  ambiguous_item: {
    reason: 'Several items match',
    action: 'Choose',
    advice: 'Several items share this number. Choose yours.',
  },
  unsupported_item_type: {
    reason: 'Can’t be listed here',
    action: 'Search',
    advice: 'This kind of item can’t go in this list. Skip it, or choose another item instead.',
  },
  unknown_color: {
    reason: 'Colour not found',
    action: 'Choose',
    advice: 'This row has no colour that the catalogue knows. Choose one.',
  },
  extra_cells: {
    reason: 'More values than columns',
    action: 'Edit',
    advice:
      'A comma, such as the one in 79,99, may have moved values into the wrong columns. Skip the row and correct it in the file, or use it as it is.',
  },
  invalid_quantity: {
    reason: 'Quantity isn’t valid',
    action: 'Edit',
    advice: 'The quantity isn’t a whole number, or is too large. Enter the right one.',
  },
  zero_quantity: {
    reason: 'Quantity is 0',
    action: 'Edit',
    advice: 'The file lists none of this part. Skip it, or enter a quantity.',
  },
  spare_part: {
    reason: 'Spare part',
    action: 'Edit',
    advice: 'A model doesn’t need its spare parts. Skip it, or add it anyway.',
  },
  invalid_price: {
    reason: 'Price isn’t a number',
    action: 'Edit',
    advice: 'A price couldn’t be read. What the file says is kept in the notes.',
  },
  invalid_date: {
    reason: 'Date isn’t valid',
    action: 'Edit',
    advice: 'A date couldn’t be read. What the file says is kept in the notes.',
  },
  missing_sale_date: {
    reason: 'Sold, but not when',
    action: 'Edit',
    advice:
      'The file gives no date for this sale. Skip it, or import it and mark it as sold later.',
  },
  text_too_long: {
    reason: 'Text is too long',
    action: 'Edit',
    advice: 'The notes or the location are too long for a copy. Importing cuts off the end.',
  },
};

/** For these codes, `suggestions` holds candidates; for the others, the item that matched. */
export function hasUncertainItem({ code }: ImportRowError): boolean {
  return code === 'unknown_item' || code === 'missing_number' || code === 'ambiguous_item';
}

export function getRowErrorTitle(rowError: ImportRowError): string {
  const { number, name, rawText, suggestions } = rowError;
  const matchedName = hasUncertainItem(rowError) ? undefined : suggestions[0]?.name;
  return `${number} ${name || (matchedName ?? '')}`.trim() || rawText;
}
