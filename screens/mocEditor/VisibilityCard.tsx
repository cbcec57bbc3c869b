import { useState } from 'react';

import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { CommunityRulesSheet } from '@/components/sheets/CommunityRulesSheet';
import { useCommunityRulesAcceptance } from '@/hooks/useCommunityRulesAcceptance';
import type { Moc } from '@/types/records';
import { formatDate } from '@/utils/dates';

interface VisibilityCardProps {
  moc: Moc | undefined;
  visibility: Moc['visibility'];
  hasPhoto: boolean;
  onChange: (visibility: Moc['visibility']) => void;
}

export function VisibilityCard({ moc, visibility, hasPhoto, onChange }: VisibilityCardProps) {
  const [wasBlocked, setWasBlocked] = useState(false);
  const { requireAcceptedRules, rulesSheetProps } = useCommunityRulesAcceptance();
  const takenDownAt = moc?.takenDownAt ?? null;
  const isPublished = visibility === 'published' && takenDownAt === null;

  function handleChange(shouldPublish: boolean) {
    setWasBlocked(shouldPublish && !hasPhoto);
    if (!shouldPublish) {
      onChange('private');
    } else if (hasPhoto) {
      requireAcceptedRules(() => onChange('published'));
    }
  }

  return (
    <Card>
      <SwitchRow
        label="Publish to the gallery"
        description={
          isPublished ? 'Anyone can see this MOC and your name' : 'Only you can see this MOC'
        }
        value={isPublished}
        isDisabled={takenDownAt !== null}
        onChange={handleChange}
      />
      {!hasPhoto && (wasBlocked || isPublished) && (
        <Banner tone="warning" title="Add at least one photo to publish." />
      )}
      {takenDownAt !== null && (
        <Banner
          tone="danger"
          icon="ban-outline"
          title={`Taken down on ${formatDate(takenDownAt)}`}
          message="This MOC broke the community rules, so it can't be published again. You can still keep and edit it."
        />
      )}
      {moc?.isVisibilityPending && moc.visibility === visibility && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title="This change has not reached the gallery yet"
          message={
            isPublished
              ? 'The MOC will appear there after the next sync.'
              : 'Others may still see the MOC until the next sync.'
          }
        />
      )}
      <CommunityRulesSheet {...rulesSheetProps} />
    </Card>
  );
}
