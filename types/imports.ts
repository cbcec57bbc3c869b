import type { ImportQuestion } from '@/redux/api/generated/studshelfApi';

export type {
  ImportPreview,
  ImportQuestion,
  ImportRow,
  ImportRowError,
  ImportRowErrorCode,
} from '@/redux/api/generated/studshelfApi';

export type ImportTarget = 'collection' | 'parts';

export type ImportAnswers = Partial<Record<ImportQuestion['field'], string>>;
