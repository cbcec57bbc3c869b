import { toApiError } from '@/lib/apiError';
import { getErrorCodeMessage } from '@/lib/getErrorMessage';

export const MAX_IMPORT_MEGABYTES = 50;

const EXPECTED_FILES = 'Choose a CSV, Excel (.xlsx), BrickLink XML, BrickStore or LDraw file.';

/** By the server's `fields.cause`, or by the error code when there is none. */
const MESSAGES_BY_CAUSE: Record<string, string> = {
  empty_file: `There are no items in this file. ${EXPECTED_FILES}`,
  unknown_format: `No set or part numbers were found. ${EXPECTED_FILES} A spreadsheet needs a heading such as “Set number” or “Part number”.`,
  image_file: `This is a picture, not a list. ${EXPECTED_FILES}`,
  studio_model:
    'This is a Studio model. In Studio, choose File › Export As › Export as Parts List, save it as CSV and import that file.',
  damaged_file: 'This file is damaged or cut short. Export it again and try the new file.',
  unclosed_quote: 'A quotation mark (") is opened but never closed. Close or remove it.',
  xml_entities: 'This XML file defines its own entities, which a parts list never needs.',
  submodel_cycle: 'A submodel contains itself, so its parts can’t be counted.',
  too_complex:
    'This file holds far more than a list needs. Copy the list into a new file and try that.',
  too_many_copies: 'This file lists more copies than an account can hold. Check its quantities.',
  file_too_large: `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
};

export function getImportFailureMessage(error: unknown): string {
  const { code, fields } = toApiError(error);
  const message = MESSAGES_BY_CAUSE[fields?.cause ?? code] ?? getErrorCodeMessage(code);
  return fields?.lineNumber ? `Line ${fields.lineNumber}: ${message}` : message;
}
