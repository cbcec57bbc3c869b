import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Avatar } from '@/components/primitives/Avatar';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';
import { formatDate } from '@/utils/dates';

export function MocSummary({ moc }: { moc: MocDetail }) {
  const { title, description, builder, publishedAt, shareUrl, takenDownAt } = moc;
  return (
    <Column gap="section">
      {shareUrl === null && (
        <Banner
          tone={takenDownAt ? 'danger' : 'info'}
          icon="lock-closed-outline"
          title={takenDownAt ? 'Taken down' : 'Not in the gallery'}
          message="Only you can see this MOC"
        />
      )}
      <Row gap="lg" align="flex-start">
        <Column gap="xxs" flex={1}>
          <AppText role="heading" variant="title1" selectable>
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            by{' '}
            <AppText variant="bodySmall" weight="bold" color="textSecondary">
              {builder.displayName}
            </AppText>
            {publishedAt !== null && ` · ${formatDate(publishedAt)}`}
          </AppText>
        </Column>
        <Avatar displayName={builder.displayName} />
      </Row>
      {description !== '' && (
        <AppText color="textSecondary" selectable>
          {description}
        </AppText>
      )}
    </Column>
  );
}
