import { openURL } from 'expo-linking';

import { useToast } from '@/components/feedback/ToastProvider';
import { useServices } from '@/hooks/useServices';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenServerPage() {
  const { apiBaseUrl } = useServices();
  const showToast = useToast();

  return (path: '/privacy' | '/rules') =>
    void openURL(apiBaseUrl + path).catch(() =>
      showToast({ tone: 'danger', message: "Couldn't open the browser" }),
    );
}
