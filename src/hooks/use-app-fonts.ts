import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: Poppins_500Medium,
    [FONT_FAMILIES.semiBold]: Poppins_600SemiBold,
    [FONT_FAMILIES.bold]: Poppins_700Bold,
    [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
    [FONT_FAMILIES.serifItalic]: Fraunces_400Regular_Italic,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
