import { parseWholeNumber } from '../../../files/parseDecimal';
import { normalizeKeyword } from '../../../files/table';
import { BOX_CONDITIONS } from '../../copies/tables';
import type { CopyDetails } from '../schemas';
import { parseBoolean } from './RowReader';
import type { RowReader } from './RowReader';

type Condition = 'new' | 'sealed' | 'used' | 'complete' | 'incomplete';

const WEAR_GRADES = [1, 2, 3, 4, 5];

const OWNERSHIP_STATUS = /^(?:own(?:ed)?|have|sold)$/i;

const CONDITION_PATTERNS: [Condition, RegExp][] = [
  ['new', /^(?:n|new|brandnew|neu|neuf)$/],
  ['sealed', /^(?:(?:new|factory)?sealed|misb|nisb|bnisb|b?nib|newinbox|unopened|versiegelt)$/],
  ['used', /^(?:u|used|open(?:ed)?|unsealed|gebraucht)$/],
  ['complete', /^(?:used)?complete$/],
  ['incomplete', /^(?:used)?incomplete$/],
];

// BrickLink writes S for sealed, and BrickStore writes M, for "mint in sealed box".
const CONDITION_BY_SUBCONDITION = new Map<string, Condition>([
  ['S', 'sealed'],
  ['M', 'sealed'],
  ['C', 'complete'],
  ['I', 'incomplete'],
]);

/** Reads only what the file states: an absent field stays undefined. */
export function readCondition(reader: RowReader): CopyDetails {
  const statusCondition = readStatusCondition(reader);
  const condition =
    CONDITION_BY_SUBCONDITION.get(reader.getValue('subcondition').toUpperCase()) ??
    reader.read('condition', parseCondition) ??
    statusCondition;
  const isCompleteness = condition === 'complete' || condition === 'incomplete';
  return {
    sealed: reader.read('sealed', parseBoolean) ?? isSealedCondition(condition, reader),
    completeness:
      reader.read('completeness', parseCompleteness) ?? (isCompleteness ? condition : undefined),
    boxCondition: reader.read('boxCondition', parseBoxCondition),
    instructionsPresent: reader.read('instructionsPresent', parseBoolean),
    wearGrade: reader.read('wearGrade', parseWearGrade),
    yellowing: reader.read('yellowing', parseBoolean),
    stickersApplied: reader.read('stickersApplied', parseBoolean),
    isKeptBuilt: reader.read('isKeptBuilt', parseBoolean),
  };
}

/** "New" often means bought new and opened since, so the user is asked. */
export function isNewSealed({ context, row }: RowReader): boolean {
  return (
    context.layout.isNewSealed ??
    context.questionLog.ask({
      field: 'newCondition',
      options: ['opened', 'sealed'],
      defaultOption: 'opened',
      example: { lineNumber: row.lineNumber, text: 'New' },
    }) === 'sealed'
  );
}

/** In a person's own spreadsheet, a status that is not about ownership describes the condition. */
function readStatusCondition(reader: RowReader): Condition | undefined {
  const isConditionText =
    reader.context.layout.format === 'spreadsheet' &&
    !OWNERSHIP_STATUS.test(reader.getValue('status'));
  return isConditionText ? reader.read('status', parseCondition) : undefined;
}

function isSealedCondition(condition: Condition | undefined, reader: RowReader): boolean {
  return condition === 'sealed' || (condition === 'new' && isNewSealed(reader));
}

function parseCondition(text: string): Condition | null {
  const keyword = normalizeKeyword(text);
  return CONDITION_PATTERNS.find(([, pattern]) => pattern.test(keyword))?.[0] ?? null;
}

function parseCompleteness(text: string): 'complete' | 'incomplete' | null {
  const keyword = normalizeKeyword(text);
  if (keyword === 'complete' || keyword === 'incomplete') {
    return keyword;
  }
  const isComplete = parseBoolean(text);
  if (isComplete === null) {
    return null;
  }
  return isComplete ? 'complete' : 'incomplete';
}

function parseBoxCondition(text: string): (typeof BOX_CONDITIONS)[number] | null {
  const keyword = parseBoolean(text) === false ? 'none' : normalizeKeyword(text);
  return BOX_CONDITIONS.find((boxCondition) => boxCondition === keyword) ?? null;
}

function parseWearGrade(text: string): number | null {
  const number = parseWholeNumber(text);
  return WEAR_GRADES.find((wearGrade) => wearGrade === number) ?? null;
}
