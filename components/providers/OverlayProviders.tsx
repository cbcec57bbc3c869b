import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';

import { ToastProvider } from '@/components/feedback/ToastProvider';

/** Toasts are outermost, so that they appear above sheets and a sheet's content can show one. */
export function OverlayProviders({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </ToastProvider>
  );
}
