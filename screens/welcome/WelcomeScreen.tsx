import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/artwork/Logo';
import { PageDots } from '@/components/layout/PageDots';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { TextButton } from '@/components/primitives/TextButton';
import { createStyleHook, SPACING, useTheme } from '@/components/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { preferencesChanged, selectHasSeenWelcome } from '@/redux/slices/preferencesSlice';

import { WelcomeSlide, type WelcomeSlideContent } from './WelcomeSlide';

const SLIDES: WelcomeSlideContent[] = [
  {
    scene: 'shelves',
    title: 'Every copy,\non one shelf',
    description:
      "Record each set, minifigure and part with its own condition and photos, and see what it's really selling for.",
  },
  {
    scene: 'scanner',
    title: "Know what's\nin the box",
    description:
      'Scan the square code on a minifigure box to see the figure inside before you buy it. It works with no signal.',
  },
  {
    scene: 'model',
    title: 'Show what\nyou build',
    description:
      'Keep your own designs with photos, parts and instructions, and publish the best to the gallery.',
  },
];

export function WelcomeScreen() {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const dispatch = useAppDispatch();
  const hasSeenWelcome = useAppSelector(selectHasSeenWelcome);
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);

  function finishWelcome() {
    dispatch(preferencesChanged({ hasSeenWelcome: true }));
  }

  function showNextSlide() {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });
  }

  if (hasSeenWelcome) {
    return <Redirect href="/" />;
  }
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Row gap="section" style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
        <Logo size={36} />
        <AppText variant="title2" color="onSelected" style={styles.appName}>
          Studshelf
        </AppText>
        <TextButton label="Skip" color="textSecondary" onPress={finishWelcome} />
      </Row>
      <ScrollView
        ref={pagerRef}
        testID="welcome-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map((slide, index) => (
          <WelcomeSlide
            key={slide.scene}
            {...slide}
            width={width}
            isCurrent={index === slideIndex}
          />
        ))}
      </ScrollView>
      <Row justify="space-between" style={styles.footer}>
        <PageDots pageCount={SLIDES.length} pageIndex={slideIndex} />
        {slideIndex === SLIDES.length - 1 ? (
          <Button label="Get started" onPress={finishWelcome} style={styles.startButton} />
        ) : (
          <IconButton
            icon="arrow-forward"
            label="Next"
            variant="primary"
            size="large"
            isRound
            onPress={showNextSlide}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { paddingHorizontal: SPACING.xxl, backgroundColor: colors.welcomeBackground },
  appName: { flex: 1 },
  footer: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xl },
  startButton: { flexShrink: 1, paddingHorizontal: SPACING.xxl },
}));
