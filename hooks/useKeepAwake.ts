import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Stops the screen from sleeping while the component is mounted. */
export function useKeepAwake(tag: string): void {
  const { keepAwake, crashReporter } = useServices();
  useEffect(() => {
    keepAwake.activateKeepAwake(tag).catch(crashReporter.reportError);
    return () => void keepAwake.deactivateKeepAwake(tag).catch(crashReporter.reportError);
  }, [crashReporter, keepAwake, tag]);
}
