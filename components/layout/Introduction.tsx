import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { SPACING, type Tone } from '@/components/theme';

interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centered opening of a form or a confirmation. */
export function Introduction({ icon, tone, title, message }: IntroductionProps) {
  return (
    <Column align="center" style={styles.introduction}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <AppText role="heading" variant="title2" align="center">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: SPACING.sm } });
