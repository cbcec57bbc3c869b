/** "Icons · 1,254 pieces": joins the details that are present. */
export function joinDetails(details: readonly (string | number | false | null | undefined)[]) {
  return details.filter((detail) => Boolean(detail) || detail === 0).join(' · ');
}
