import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { RADIUS } from '@/components/theme';

export function MocDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={260} radius={RADIUS.heroArtwork} />
      <SkeletonBlock width="64%" height={24} />
      <SkeletonBlock width="44%" height={12} />
      <SkeletonBlock height={44} />
      <SkeletonBlock height={170} radius={RADIUS.card} />
    </Skeleton>
  );
}
