/** `ambiguous` means that the text has two valid readings and the caller gave no convention. */
export type ParseResult<Value> =
  { status: 'parsed'; value: Value } | { status: 'ambiguous' } | { status: 'invalid' };

/** Returns the one convention that `texts` prove, or null when they prove none or several. */
export function detectConvention<Convention>(
  texts: Iterable<string>,
  getProvenConvention: (text: string) => Convention | null,
): Convention | null {
  let detectedConvention: Convention | null = null;
  for (const text of texts) {
    const convention = getProvenConvention(text);
    if (convention !== null && detectedConvention !== null && convention !== detectedConvention) {
      return null;
    }
    detectedConvention ??= convention;
  }
  return detectedConvention;
}
