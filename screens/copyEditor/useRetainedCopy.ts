import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';
import { selectCopyById } from '@/redux/selectors/records';
import type { Copy } from '@/types/records';

import { useRetainedValue } from './useRetainedValue';

/** Outlasts the copy's deletion and an expired session, but not another user's sign-in. */
export function useRetainedCopy(copyId: string): Copy | undefined {
  const lastUserId = useRetainedValue(useSession().user?.id, copyId);
  const copy = useAppSelector((state) => selectCopyById(state, copyId));
  return useRetainedValue(copy, `${lastUserId}:${copyId}`);
}
