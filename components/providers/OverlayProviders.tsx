import type { PropsWithChildren } from 'react';

import { ToastProvider } from '@/components/feedback/ToastProvider';
import { SheetProvider } from '@/components/sheets/SheetProvider';

/** Toasts are outermost, so that they appear above sheets and a sheet's content can show one. */
export function OverlayProviders({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <SheetProvider>{children}</SheetProvider>
    </ToastProvider>
  );
}
