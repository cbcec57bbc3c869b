import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { AppText } from '@/components/primitives/AppText';
import { SPACING } from '@/components/theme';

import { useOpenServerPage } from './useOpenServerPage';

const DATA_SOURCES = [
  {
    icon: 'book-outline',
    title: 'Rebrickable',
    subtitle: 'Sets, minifigures, parts and their pictures, from rebrickable.com',
  },
  {
    icon: 'qr-code-outline',
    title: 'The collector community',
    subtitle: 'Box codes, chiefly from lists by le0pard, littleGex and RoboCtrl',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'European Central Bank',
    subtitle: 'Reference exchange rates',
  },
  {
    icon: 'cube-outline',
    title: 'LDraw Parts Library',
    subtitle: 'Sample pictures, rendered with parts from ldraw.org (CC BY 2.0)',
  },
] as const;

export function AboutScreen() {
  const openServerPage = useOpenServerPage();

  return (
    <ScreenLayout header={<ScreenHeader title="About" />}>
      <Column align="center" gap="xs" style={styles.block}>
        <Logo size={72} />
        <AppText variant="title1">Studshelf</AppText>
        <AppText variant="caption" color="textMuted">
          Version {Constants.expoConfig?.version}
        </AppText>
      </Column>
      <SectionHeader variant="overline" title="With thanks to" />
      <ListCard>
        {DATA_SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => openServerPage('/privacy')}
        />
        <ListRow
          icon="people-outline"
          title="Community rules and support"
          onPress={() => openServerPage('/rules')}
        />
      </ListCard>
      <AppText variant="caption" color="textMuted" align="center" style={styles.block}>
        Value ranges describe past sales and are not an appraisal. LEGO® is a trademark of the LEGO
        Group, which does not sponsor, authorise or endorse this app.
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ block: { padding: SPACING.lg } });
