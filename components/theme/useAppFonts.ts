// Subpath imports keep the unused weights and icon sets out of the bundle.
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** Returns true once loading has ended. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: Montserrat_500Medium,
    [FONT_FAMILIES.semibold]: Montserrat_600SemiBold,
    [FONT_FAMILIES.bold]: Montserrat_700Bold,
    [FONT_FAMILIES.extrabold]: Montserrat_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
