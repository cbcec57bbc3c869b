import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { Button } from '@/components/primitives/Button';

import { GallerySkeleton } from './GallerySkeleton';
import type { GallerySearch } from './useGallerySearch';

interface GalleryPlaceholderProps {
  search: GallerySearch;
  onClearQuery: () => void;
}

export function GalleryPlaceholder({ search, onClearQuery }: GalleryPlaceholderProps) {
  if (!search.items) {
    return search.isError ? (
      <LoadErrorState onRetry={search.refreshGallery} />
    ) : (
      <GallerySkeleton rowCount={3} />
    );
  }
  if (search.query !== '') {
    return (
      <EmptyState icon="search" title="No MOCs match" message="Try fewer or different words.">
        <Button label="Show all MOCs" variant="secondary" onPress={onClearQuery} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="images-outline"
      title="Nothing published yet"
      message="Be the first to share a model that you designed."
    >
      <Button
        label="Go to My MOCs"
        icon="construct-outline"
        onPress={() => router.navigate('/mocs')}
      />
    </EmptyState>
  );
}
