import { StatTiles } from '@/components/cards/StatTiles';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import type { ImportAnswers, ImportPreview } from '@/types/imports';
import type { ImportPlan } from '@/utils/importPlan';
import { formatCount, formatNumber } from '@/utils/numbers';

import { ImportQuestionCard } from './ImportQuestionCard';

interface ImportSummaryProps {
  preview: ImportPreview;
  plan: ImportPlan;
  /** Shown at once, before the server's new preview confirms them. */
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
}

export function ImportSummary({ preview, plan, answers, onAnswer }: ImportSummaryProps) {
  const { rows, rowErrors, questions, unusedColumns, ignoredRowCount } = preview;
  const unresolvedCount = plan.unresolved.length;
  return (
    <Column gap="section">
      <StatTiles
        stats={[
          { label: 'Rows', value: formatNumber(rows.length + rowErrors.length) },
          {
            label: 'Matched',
            value: formatNumber(plan.matched.length + plan.existing.length),
            color: 'successText',
          },
          {
            label: 'To check',
            value: formatNumber(unresolvedCount),
            color: unresolvedCount > 0 ? 'warningText' : undefined,
          },
        ]}
      />
      {questions.map((question) => (
        <ImportQuestionCard
          key={question.field}
          question={{
            ...question,
            selectedOption: answers[question.field] ?? question.selectedOption,
          }}
          onAnswer={onAnswer}
        />
      ))}
      {unusedColumns.length > 0 && (
        <Banner title="Columns not imported" message={unusedColumns.join(', ')} />
      )}
      {ignoredRowCount > 0 && (
        <Banner
          title={`${formatCount(ignoredRowCount, 'other row')} with nothing to add`}
          message="Totals, or a quantity of 0"
        />
      )}
    </Column>
  );
}
