import { Card } from '@/components/cards/Card';
import { Chip } from '@/components/forms/Chip';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import type { ImportAnswers, ImportQuestion } from '@/types/imports';

interface ImportQuestionCardProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
}

interface QuestionText {
  title: string;
  explanation: string;
  /** An option without a label, such as a currency code, is shown as it is. */
  optionLabels?: Record<string, string>;
}

const QUESTION_TEXTS: Record<ImportQuestion['field'], QuestionText> = {
  worksheet: {
    title: 'Which sheet should be imported?',
    explanation: 'This workbook has several lists. Import them one at a time.',
  },
  dateOrder: {
    title: 'Does the day or the month come first?',
    explanation: 'The dates can be read both ways.',
    optionLabels: { day_first: 'Day first', month_first: 'Month first' },
  },
  decimalSeparator: {
    title: 'How are the prices written?',
    explanation: 'The mark could set off thousands or decimals.',
    optionLabels: { '.': 'Like 1,234.50', ',': 'Like 1.234,50' },
  },
  currency: {
    title: 'Which currency are the prices in?',
    explanation: 'The file doesn’t say.',
  },
  newCondition: {
    title: 'Does “new” mean still sealed?',
    explanation: 'It often means bought new, and built since.',
    optionLabels: { opened: 'No, opened', sealed: 'Yes, sealed' },
  },
  priceBasis: {
    title: 'Is a price for one item or the whole row?',
    explanation: 'Some rows have a price and a quantity above 1.',
    optionLabels: { per_item: 'One item', total: 'The whole row' },
  },
  listedPrice: {
    title: 'Are these the prices that you paid?',
    explanation: 'In shop files they are usually asking prices.',
    optionLabels: { asking: 'No, leave them out', paid: 'Yes, I paid these' },
  },
  numbering: {
    title: 'Whose colour numbers are these?',
    explanation: 'Each site numbers its colours differently: red is 4 or 5.',
    optionLabels: { rebrickable: 'Rebrickable (red is 4)', bricklink: 'BrickLink (red is 5)' },
  },
};

export function ImportQuestionCard({ question, onAnswer }: ImportQuestionCardProps) {
  const { field, options, selectedOption, lineNumber, exampleText } = question;
  const { title, explanation, optionLabels } = QUESTION_TEXTS[field];
  const example = exampleText === null ? '' : ` Row\u00A0${lineNumber} has “${exampleText}”.`;
  return (
    <Card>
      <Column gap="xs">
        {selectedOption === null && (
          <Row>
            <Badge tone="warning" icon="help-circle-outline" label="Needs your answer" />
          </Row>
        )}
        <AppText role="heading" variant="title3">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {explanation}
          {example}
        </AppText>
        <Row gap="sm" isWrapping>
          {options.map((option) => (
            <Chip
              key={option}
              label={optionLabels?.[option] ?? option}
              isSelected={option === selectedOption}
              onPress={() => onAnswer({ [field]: option })}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
