import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { createStyleHook, RADIUS } from '@/components/theme';

export type TabIconName = 'book' | 'qr-code' | 'file-tray-stacked' | 'construct' | 'images';

interface TabIconProps {
  name: TabIconName;
  isActive: boolean;
}

export const TAB_ICON_SIZE = { width: 54, height: 31 };

export function TabIcon({ name, isActive }: TabIconProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isActive && styles.activePill]}>
      <Icon
        name={isActive ? name : `${name}-outline`}
        size={22}
        color={isActive ? 'primary' : 'textMuted'}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: { ...TAB_ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  activePill: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selected,
  },
}));
