/** Sent as `fields.cause`, from which the app chooses its message. */
export type ImportFailureCause =
  | 'empty_file'
  | 'unknown_format'
  | 'image_file'
  | 'studio_model'
  | 'damaged_file'
  | 'unclosed_quote'
  | 'xml_entities'
  | 'submodel_cycle'
  | 'too_complex'
  | 'too_many_rows'
  | 'too_many_copies';

/** A reason to refuse a whole file, as opposed to a row error, which leaves other rows usable. */
export class ImportFileError extends Error {
  constructor(
    readonly failureCause: ImportFailureCause,
    message: string,
    readonly lineNumber: number | null = null,
  ) {
    super(lineNumber === null ? message : `line ${lineNumber}: ${message}`);
  }
}
