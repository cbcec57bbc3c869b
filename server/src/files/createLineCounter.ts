/**
 * Returns a function from an offset in `text` to its one-based line number.
 * Offsets must not decrease between calls, which keeps the total cost linear.
 */
export function createLineCounter(text: string, newline = '\n'): (offset: number) => number {
  let lineNumber = 1;
  let nextNewlineOffset = text.indexOf(newline);
  return (offset) => {
    while (nextNewlineOffset !== -1 && nextNewlineOffset < offset) {
      lineNumber += 1;
      nextNewlineOffset = text.indexOf(newline, nextNewlineOffset + 1);
    }
    return lineNumber;
  };
}
