import { Appearance } from 'react-native';

import type { NativeAppearance } from '@/types/services';

export const nativeAppearance: NativeAppearance = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
