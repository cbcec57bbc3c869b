import { Redirect, Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, FONT_FAMILIES, SIZE, TYPOGRAPHY, useTheme } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasSeenWelcome } from '@/redux/slices/preferencesSlice';

import { TAB_ICON_SIZE, TabIcon, type TabIconName } from './TabIcon';

const TABS: { routeName: string; title: string; icon: TabIconName }[] = [
  { routeName: 'index', title: 'Catalogue', icon: 'book' },
  { routeName: 'scanner', title: 'Scanner', icon: 'qr-code' },
  { routeName: 'collection', title: 'Collection', icon: 'file-tray-stacked' },
  { routeName: 'mocs', title: 'My MOCs', icon: 'construct' },
  { routeName: 'gallery', title: 'Gallery', icon: 'images' },
];

export function TabsLayout() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSeenWelcome = useAppSelector(selectHasSeenWelcome);

  if (!hasSeenWelcome) {
    return <Redirect href="/welcome" />;
  }
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        // Five scaled labels cannot fit; iOS shows a large label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarIconStyle: TAB_ICON_SIZE,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: SIZE.tabBar + insets.bottom }],
      }}
    >
      {TABS.map(({ routeName, title, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title,
            tabBarIcon: ({ focused }) => <TabIcon name={icon} isActive={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createStyleHook((colors) => ({
  tabBar: { elevation: 0, borderColor: colors.border, backgroundColor: colors.surface },
  label: { ...TYPOGRAPHY.micro, fontFamily: FONT_FAMILIES.semibold, marginTop: 1 },
}));
