import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import { fontFamilies } from '../constants/theme';

/** Returns true once loading has ended. After a failure the system's font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.medium]: Barlow_500Medium,
    [fontFamilies.semiBold]: Barlow_600SemiBold,
    [fontFamilies.bold]: Barlow_700Bold,
    [fontFamilies.score]: BarlowCondensed_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
