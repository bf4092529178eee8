import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

/** True once loading has settled. After a failure the app runs with the system font. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies[400]]: AtkinsonHyperlegibleNext_400Regular,
    [fontFamilies[500]]: AtkinsonHyperlegibleNext_500Medium,
    [fontFamilies[700]]: AtkinsonHyperlegibleNext_700Bold,
    [fontFamilies[800]]: AtkinsonHyperlegibleNext_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
