import { Banner } from '@/components/feedback/Banner';
import { TextButton } from '@/components/primitives/TextButton';
import { useServices } from '@/hooks/useServices';

import type { FilePicker } from './useFilePicker';

/** Explains why the last pick added fewer files than the user chose. */
export function FileNotices({ picker: { deniedSource, problems } }: { picker: FilePicker }) {
  const { settingsLauncher } = useServices();
  return (
    <>
      {deniedSource !== null && (
        <Banner
          tone="warning"
          title={deniedSource === 'camera' ? 'Camera access is off' : 'Photo access is off'}
          message="Allow it in Settings, then try again."
          trailing={
            <TextButton
              label="Open settings"
              color="warningText"
              onPress={() => void settingsLauncher.openAppSettings()}
            />
          }
        />
      )}
      {problems.length > 0 && <Banner tone="danger" title={problems.join('\n')} />}
    </>
  );
}
