import { View } from 'react-native';

import { createStyleHook, RADIUS, SIZE } from '@/components/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  /** Null shows the guest icon. */
  displayName: string | null;
  size?: number;
  isOnHeader?: boolean;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

export function Avatar({ displayName, size = SIZE.touchTarget, isOnHeader = false }: AvatarProps) {
  const styles = useStyles();
  const color = isOnHeader ? 'onHeader' : 'onSelected';
  return (
    <View
      aria-hidden
      style={[styles.avatar, isOnHeader && styles.onHeader, { width: size, height: size }]}
    >
      {displayName === null ? (
        <Icon name="person-outline" size={size / 2} color={color} />
      ) : (
        <AppText
          variant={size > SIZE.button ? 'title1' : 'body'}
          weight="bold"
          color={color}
          allowFontScaling={false}
        >
          {getInitials(displayName)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selected,
  },
  onHeader: { backgroundColor: colors.headerControl },
}));
