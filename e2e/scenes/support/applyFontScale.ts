/**
 * Approximates the system text size, which the web build lacks. Runs in the page. It does not apply
 * `maxFontSizeMultiplier` or change `fontScale`, so it is stricter than a phone.
 */
export function applyFontScale(fontScale: number) {
  const STYLE_ID = 'font-scale';
  document.getElementById(STYLE_ID)?.remove();
  if (fontScale === 1) {
    return;
  }

  for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea, span')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (fontFamily.includes('Montserrat') && !element.closest('a[role=tab]')) {
      element.dataset.scalable = '';
      element.style.setProperty('--font-size', fontSize);
      element.style.setProperty('--line-height', lineHeight);
    }
  }
  const style = document.createElement('style');
  style.id = STYLE_ID;
  style.textContent = `[data-scalable] {
    font-size: calc(var(--font-size) * ${fontScale}) !important;
    line-height: calc(var(--line-height) * ${fontScale}) !important;
  }`;
  document.head.append(style);
}
