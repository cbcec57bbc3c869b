interface NumberedItem {
  type: string;
  number: string;
}

/** Drops a set's default variant suffix, which is not printed on its box: "10497-1" is "10497". */
export function formatItemNumber({ type, number }: NumberedItem): string {
  return type === 'set' ? number.replace(/-1$/, '') : number;
}
