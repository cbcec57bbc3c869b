import { escape } from 'es-toolkit';

import type { Copy } from '@/types/records';
import {
  calculateCollectionTotals,
  calculatePaidTotal,
  formatCoverage,
} from '@/utils/collectionTotals';
import {
  getConditionSummary,
  getGradeLabel,
  NOT_RECORDED_LABEL,
  WEAR_LABELS,
} from '@/utils/copyCondition';
import { formatDate } from '@/utils/dates';
import { ITEM_TYPE_LABELS } from '@/utils/itemLabels';
import { joinDetails } from '@/utils/joinDetails';
import { formatMoney, formatMoneyRange } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';
import { getCopyValue, type ValuationIndex } from '@/utils/valuation';
import type { Bounds } from '@/utils/valueRanges';

import { REPORT_STYLES } from './reportStyles';

interface InventoryReport {
  ownerName: string;
  createdAtMs: number;
  /** Unsold, in the order of the report. */
  copies: readonly Copy[];
  valuation: ValuationIndex;
  /** Base64 JPEG data by copy id. */
  coverPhotos: ReadonlyMap<string, string>;
  getColorName: (colorId: number | null) => string | undefined;
}

// Markup that slipped past the escaping could still neither run nor load anything.
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Every text in the report passes through this function or through `escape`. */
function renderLines(mainText: string, ...details: (string | null)[]): string {
  const detailLines = details.map((detail) => (detail ? `<small>${escape(detail)}</small>` : ''));
  return `<b>${escape(mainText)}</b>${detailLines.join('')}`;
}

function formatValue(value: Bounds | null, currency: string): string {
  return value ? formatMoneyRange(value.low, value.high, currency) : '–';
}

function renderCopyRow(copy: Copy, { valuation, coverPhotos, getColorName }: InventoryReport) {
  const { item, purchasePrice, purchaseCurrency, purchaseDate, location, notes } = copy;
  const photo = coverPhotos.get(copy.id);
  const price =
    purchasePrice && purchaseCurrency ? formatMoney(purchasePrice, purchaseCurrency) : '–';
  const gradeText = WEAR_LABELS[copy.wearGrade ?? 0] ?? getGradeLabel(copy);
  const conditionText = getConditionSummary(copy, getColorName(copy.colorId));
  const addsDetail = conditionText !== gradeText && conditionText !== NOT_RECORDED_LABEL;
  const cells = [
    photo ? `<img alt="" src="data:image/jpeg;base64,${escape(photo)}">` : '',
    renderLines(
      item.name,
      joinDetails([ITEM_TYPE_LABELS[item.type], item.number, item.theme, item.year]),
      notes,
    ),
    renderLines(gradeText, addsDetail ? conditionText : null, location),
    renderLines(price, purchaseDate && formatDate(purchaseDate)),
    renderLines(formatValue(getCopyValue(copy, valuation), valuation.currency)),
  ];
  return `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
}

function renderTotals({ copies, valuation }: InventoryReport): string {
  const { copyCount, value, valuedCopyCount } = calculateCollectionTotals(copies, valuation);
  const paid = calculatePaidTotal(copies, valuation);
  const paidText = paid.copyCount > 0 ? formatMoney(paid.amount, valuation.currency) : '–';
  const tiles = [
    renderLines(formatNumber(copyCount), 'Copies'),
    renderLines(paidText, `Paid, for ${formatCoverage(paid.copyCount, copyCount)}`),
    renderLines(
      formatValue(value, valuation.currency),
      `Estimated value of ${formatCoverage(valuedCopyCount, copyCount)}`,
    ),
  ];
  return `<section>${tiles.map((tile) => `<div>${tile}</div>`).join('')}</section>`;
}

function describeValuation({ computedAt, hasSampleData }: ValuationIndex): string {
  if (computedAt === null) {
    return 'No value ranges were available when this report was made.';
  }
  const sampleNotice = hasSampleData ? ' Some ranges are sample data, not real sales.' : '';
  return `A value is the range from the 10th to the 90th percentile of recent sale prices for sealed or used copies, as of ${formatDate(computedAt)}. It is an estimate, not an appraisal.${sampleNotice}`;
}

export function buildReportHtml(report: InventoryReport): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Collection inventory</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
<h1>Collection inventory</h1>
<p>${escape(joinDetails([report.ownerName, formatDate(report.createdAtMs), 'Made with Studshelf']))}</p>
${renderTotals(report)}
<p>${escape(describeValuation(report.valuation))}</p>
<table>
<thead><tr><th></th><th>Item</th><th>Condition and location</th><th>Paid</th><th>Value</th></tr></thead>
<tbody>${report.copies.map((copy) => renderCopyRow(copy, report)).join('\n')}</tbody>
</table>
</body>
</html>`;
}
