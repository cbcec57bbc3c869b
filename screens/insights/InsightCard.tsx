import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';

interface InsightCardProps {
  title: string;
  badges?: ReactNode;
  /** Says which copies the figures cover. */
  caption: string;
  children?: ReactNode;
}

export function InsightCard({ title, badges, caption, children }: InsightCardProps) {
  return (
    <Card accessibilityLabel={title}>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="overline" color="textMuted">
          {title}
        </AppText>
        <Row gap="sm" isWrapping>
          {badges}
        </Row>
      </Row>
      {children}
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}
