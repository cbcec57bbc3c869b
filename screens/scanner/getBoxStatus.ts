import type { IconName } from '@/components/primitives/Icon';
import type { Tone } from '@/components/theme';
import type { ScannedBoxWithOwnership } from '@/types/scanner';
import { formatNumber } from '@/utils/numbers';

interface BoxStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const DUPLICATE_STATUS: BoxStatus = { label: 'Duplicate', tone: 'warning', icon: 'copy' };

export function getBoxStatus({ ownedCount, isDuplicate }: ScannedBoxWithOwnership): BoxStatus {
  if (ownedCount > 0) {
    return { label: `You own ${formatNumber(ownedCount)}`, tone: 'success', icon: 'checkmark' };
  }
  return isDuplicate
    ? DUPLICATE_STATUS
    : { label: 'You need this one', tone: 'accent', icon: 'star' };
}
