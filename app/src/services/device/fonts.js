// Loads the typefaces that ship with the app. The system's own stands in until then: the
// Japanese one is 4.5 MB a weight, and must not delay the first screen.

import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

const FILES = {
  BarlowMedium: require('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  BarlowBold: require('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf'),
  BizGothic: require('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
  BizGothicBold: require('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf'),
};

const FAMILIES = {
  en: { regular: 'BarlowMedium', bold: 'BarlowBold', figures: 'BarlowBold' },
  ja: { regular: 'BizGothic', bold: 'BizGothicBold', figures: 'BarlowBold' },
};

export const SYSTEM_FACES = {
  regular: { fontWeight: '400' },
  bold: { fontWeight: '700' },
  figures: { fontWeight: '700' },
};

export async function loadFaces(language) {
  const roles = Object.entries(FAMILIES[language]);
  await loadAsync(Object.fromEntries(roles.map(([, family]) => [family, FILES[family]])));
  // Each file holds one weight already; asking for bold again would thicken it or lose it.
  return Object.fromEntries(
    roles.map(([role, fontFamily]) => [role, { fontFamily, fontWeight: '400' }]),
  );
}

export async function loadIconFont() {
  await Icons.loadFont();
  return { fontFamily: Icons.getFontFamily(), glyphMap: Icons.glyphMap };
}
