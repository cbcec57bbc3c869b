import { useState } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import type { Copy } from '@/types/records';
import { formatCount } from '@/utils/numbers';

export interface BulkSheetProps {
  copies: Copy[];
  onClose: () => void;
  /** Called once the change is stored on the device. */
  onDone: () => void;
}

const FAILURE_MESSAGE = "Couldn't save, so nothing was changed. Your phone may be out of space.";

/** Runs a write for the selected copies. After a failure the sheet and the selection stay. */
export function useBulkAction({ copies, onDone }: BulkSheetProps) {
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  const countText = formatCount(copies.length, 'copy', 'copies');

  async function runAction(writeChanges: () => Promise<unknown>, successMessage: string) {
    setStatus('running');
    try {
      await writeChanges();
    } catch {
      setStatus('failed');
      return;
    }
    showToast({ tone: 'success', message: successMessage });
    onDone();
  }

  return {
    countText,
    runAction,
    isRunning: status === 'running',
    errorMessage: status === 'failed' ? FAILURE_MESSAGE : null,
  };
}
