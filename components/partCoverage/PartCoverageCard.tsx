import { useRouter } from 'expo-router';

import { Card } from '@/components/cards/Card';
import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { TextButton } from '@/components/primitives/TextButton';
import { SIZE } from '@/components/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePartCoverage, type PartCoverageTarget } from '@/hooks/usePartCoverage';
import { useSession } from '@/hooks/useSession';

import { PartCoverageSummary } from './PartCoverageSummary';

interface PartCoverageCardProps extends PartCoverageTarget {
  /** The MOC's title or the set's name, for the next screen and its export. */
  name?: string;
}

const PROMPT = { title: 'Can I build it?', icon: 'construct-outline' } as const;

/** Renders nothing for a set or MOC that has no parts list. */
export function PartCoverageCard({ name, ...target }: PartCoverageCardProps) {
  const router = useRouter();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const { coverage, isError, isUnavailable, refetch } = usePartCoverage(target);

  if (!isSignedIn) {
    return (
      <ListCard>
        <ListRow
          {...PROMPT}
          subtitle="Sign in to compare it with the parts you own"
          onPress={() => router.navigate('/sign-in')}
        />
      </ListCard>
    );
  }
  if (isUnavailable || coverage?.requiredQuantity === 0) {
    return null;
  }
  if (coverage) {
    return (
      <Card
        onPress={() => router.push({ pathname: '/part-coverage', params: { ...target, name } })}
      >
        <PartCoverageSummary coverage={coverage} hasChevron />
      </Card>
    );
  }
  if (isError) {
    return (
      <ListCard>
        <ListRow
          {...PROMPT}
          subtitle={
            isOnline
              ? "Couldn't compare it with your parts"
              : 'Go online to compare it with your parts'
          }
          trailing={isOnline && <TextButton label="Retry" onPress={refetch} />}
        />
      </ListCard>
    );
  }
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="60%" height={20} />
        <SkeletonBlock width="100%" height={SIZE.progress} />
      </Card>
    </Skeleton>
  );
}
