import type { ImportAnswers, ImportQuestion } from './schemas';

interface QuestionInput<Option extends string, DefaultOption extends Option | null> {
  field: ImportQuestion['field'];
  options: readonly Option[];
  /** Null where a wrong default would store wrong data, so that the user must answer. */
  defaultOption: DefaultOption;
  example?: { lineNumber: number; text: string };
}

const MAX_EXAMPLE_LENGTH = 60;

/** Collects what a file leaves ambiguous, with the first example of each ambiguity. */
export class QuestionLog {
  private readonly questionsByField = new Map<ImportQuestion['field'], ImportQuestion>();

  constructor(readonly answers: ImportAnswers) {}

  /** Records the question and returns the user's answer, or `defaultOption` when there is none. */
  ask<Option extends string, DefaultOption extends Option | null>({
    field,
    options,
    defaultOption,
    example,
  }: QuestionInput<Option, DefaultOption>): Option | DefaultOption {
    const selectedOption =
      options.find((option) => option === this.answers[field]) ?? defaultOption;
    if (!this.questionsByField.has(field)) {
      this.questionsByField.set(field, {
        field,
        options: [...options],
        selectedOption,
        lineNumber: example?.lineNumber ?? null,
        exampleText: example?.text.slice(0, MAX_EXAMPLE_LENGTH) ?? null,
      });
    }
    return selectedOption;
  }

  listQuestions(): ImportQuestion[] {
    return [...this.questionsByField.values()];
  }
}
