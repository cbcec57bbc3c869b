import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import type { Tone } from '@/components/theme';

export interface PanelMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function PanelMessage({ icon, tone, title, message }: PanelMessageProps) {
  return (
    <Row gap="lg" align="flex-start">
      <IconTile icon={icon} tone={tone} size={48} />
      <Column gap="xxs" flex={1}>
        <AppText role="heading" variant="title2">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
    </Row>
  );
}
