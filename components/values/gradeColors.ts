import type { ColorName } from '@/components/theme';
import type { Grade } from '@/redux/api/generated/studshelfApi';

export const GRADE_COLORS: Record<Grade, ColorName> = {
  used: 'chartUsed',
  new_sealed: 'chartSealed',
};
