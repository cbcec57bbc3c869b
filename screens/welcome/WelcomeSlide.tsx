import { ScrollView, StyleSheet, View } from 'react-native';

import { WelcomeIllustration, type WelcomeScene } from '@/components/artwork/WelcomeIllustration';
import { AppText } from '@/components/primitives/AppText';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';

export interface WelcomeSlideContent {
  scene: WelcomeScene;
  title: string;
  description: string;
}

interface WelcomeSlideProps extends WelcomeSlideContent {
  width: number;
  isCurrent: boolean;
}

export function WelcomeSlide({ scene, title, description, width, isCurrent }: WelcomeSlideProps) {
  const styles = useStyles();
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      bounces={false}
      style={{ width }}
      contentContainerStyle={styles.slide}
    >
      <View style={styles.stage}>
        <View style={styles.illustration}>
          <WelcomeIllustration scene={scene} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary">
          {description}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  slide: { flexGrow: 1 },
  stage: {
    flexGrow: 1,
    minHeight: 220,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: colors.welcomeBackground,
  },
  illustration: { ...StyleSheet.absoluteFillObject, margin: SPACING.xl },
  texts: {
    gap: SPACING.lg,
    minHeight: 206,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xxl,
  },
}));
