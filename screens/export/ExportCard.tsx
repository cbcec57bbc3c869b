import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { SIZE } from '@/components/theme';

interface ExportCardProps {
  icon: IconName;
  title: string;
  detail: string;
  description: string;
  errorMessage: string | null;
  children: ReactNode;
}

export function ExportCard({
  icon,
  title,
  detail,
  description,
  errorMessage,
  children,
}: ExportCardProps) {
  return (
    <Card>
      <Column gap="lg">
        <Row gap="lg">
          <IconTile icon={icon} size={SIZE.touchTarget} />
          <Column gap="xxs" flex={1}>
            <AppText role="heading" variant="title3">
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          </Column>
        </Row>
        <AppText color="textSecondary">{description}</AppText>
        {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
        {children}
      </Column>
    </Card>
  );
}
