import { router } from 'expo-router';

import { Button } from '@/components/primitives/Button';
import type { ButtonVariant } from '@/components/primitives/buttonVariants';

export function SearchManuallyButton({ variant }: { variant?: ButtonVariant }) {
  return (
    <Button
      label="Search manually"
      icon="search-outline"
      variant={variant}
      onPress={() => router.navigate({ pathname: '/', params: { q: '' } })}
    />
  );
}
