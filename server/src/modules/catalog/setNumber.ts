/** Removes the variant suffix: "71045-13" gives "71045". */
export function getBaseSetNumber(setNumber: string): string {
  return setNumber.replace(/-\d+$/, '');
}
