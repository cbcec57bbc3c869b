/** The catalog changes only with an import, so its cursors are plain offsets. */
export function parseOffsetCursor(cursor: string | undefined): number {
  return Number(cursor ?? 0);
}

export function createNextCursor(nextOffset: number, totalCount: number): string | null {
  return nextOffset < totalCount ? String(nextOffset) : null;
}
