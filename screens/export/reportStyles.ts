import { LIGHT_COLORS } from '@/components/theme/colors';

/** Paper is white in either theme. */
export const REPORT_STYLES = `
@page { margin: 36pt; }
body { margin: 0; color: ${LIGHT_COLORS.textPrimary}; font: 10pt/1.35 -apple-system, Roboto, sans-serif; }
h1 { margin: 0; color: ${LIGHT_COLORS.header}; font-size: 22pt; }
p { margin: 4pt 0 12pt; color: ${LIGHT_COLORS.textSecondary}; }
b { font-weight: 600; }
small { display: block; color: ${LIGHT_COLORS.textSecondary}; font-size: 8.5pt; white-space: pre-wrap; }
section { display: flex; gap: 8pt; margin-bottom: 8pt; }
section div { flex: auto; padding: 8pt 10pt; border: 1pt solid ${LIGHT_COLORS.selectedBorder}; border-radius: 8pt; }
section b { font-size: 14pt; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th { border-bottom: 1.5pt solid ${LIGHT_COLORS.accent}; font-size: 8.5pt; }
td { border-bottom: 0.5pt solid ${LIGHT_COLORS.borderStrong}; overflow-wrap: anywhere; }
th, td { padding: 5pt 8pt 5pt 0; text-align: left; vertical-align: top; }
tr > :first-child { width: 1pt; }
tr > :nth-child(3) { width: 27%; }
tr > :nth-child(n + 4) { padding: 5pt 0 5pt 8pt; text-align: right; white-space: nowrap; }
tr > :nth-child(n + 4) small { white-space: nowrap; }
img { display: block; width: 54pt; height: 54pt; border-radius: 5pt; object-fit: cover; }
`;
