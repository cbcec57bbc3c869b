const NUMBER_FORMAT = new Intl.NumberFormat();

/** "1,254", in the device's locale. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 part", "1,254 parts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
