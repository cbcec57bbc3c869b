import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { SPACING } from '@/components/theme';

interface FormIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntroduction({ icon, title, message }: FormIntroductionProps) {
  return (
    <Column align="center" style={styles.introduction}>
      <IconTile icon={icon} size={64} isRound />
      <AppText role="heading" variant="title2" align="center">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { padding: SPACING.lg } });
