/** AsyncStorage's multiGet is quadratic in the number of keys. */
export const STORAGE_BATCH_SIZE = 500;

// Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_SEGMENT_LENGTH = 600_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Splits `text` into values that AsyncStorage can hold, and never inside a surrogate pair. */
export function splitIntoSegments(text: string): string[] {
  const segments: string[] = [];
  for (let start = 0; start < text.length;) {
    const lastIndex = start + MAX_SEGMENT_LENGTH - 1;
    const splitsSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const end = splitsSurrogatePair ? lastIndex : lastIndex + 1;
    segments.push(text.slice(start, end));
    start = end;
  }
  return segments;
}
