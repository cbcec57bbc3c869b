import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';

import type { Segment } from './useSegmentContent';

export function SegmentEmptyState({ segment }: { segment: Segment }) {
  const browseButton = (
    <Button icon="book-outline" label="Browse the catalogue" onPress={() => router.navigate('/')} />
  );
  switch (segment) {
    case 'owned':
      return (
        <EmptyState
          title="Your collection is empty"
          titleSuffix=" – add a copy from the catalogue or scanner"
        >
          {browseButton}
          <Button
            icon="qr-code-outline"
            variant="secondary"
            label="Scan a bag"
            onPress={() => router.navigate('/scanner')}
          />
          <TextButton
            icon="download-outline"
            label="Import a collection"
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      );
    case 'wishlist':
      return (
        <EmptyState
          icon="heart"
          title="Your wishlist is empty"
          message="Tap the heart on any item to keep an eye on its value here."
        >
          {browseButton}
        </EmptyState>
      );
    case 'sold':
      return (
        <EmptyState
          icon="pricetag"
          title="Nothing sold yet"
          message="Open a copy and choose “Mark as sold”. It moves here, with your gain."
        />
      );
  }
}
