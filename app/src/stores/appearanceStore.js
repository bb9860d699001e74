// Theme, language and fonts. They follow the profile; until Setup has saved one, the choice
// lives here.

import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { changeLanguage, currentLanguage, resolveLanguage } from '../i18n';
import { readTextScale } from '../services/device/textSize';
import { buildTheme } from '../theme';
import { afterPaint } from './afterPaint';
import { loadFonts, useFaces } from './fontStore';
import { isSetUp, saveProfile, useSettings } from './profileStore';
import { useLaunched } from './sessionStore';

const useUnsavedChoice = create(() => ({ theme: 'system', language: 'system' }));

// `field` is 'theme' or 'language'.
export function useAppearanceChoice(field) {
  const unsaved = useUnsavedChoice((state) => state[field]);
  return useSettings((state) => (isSetUp(state) ? state.profile[field] : unsaved));
}

export function chooseAppearance(choice) {
  useUnsavedChoice.setState(choice);
  if (isSetUp(useSettings.getState())) saveProfile(choice);
}

// Applies the language and returns the theme. Only the root of the app calls this.
export function useAppearance() {
  const theme = useAppearanceChoice('theme');
  const language = resolveLanguage(useAppearanceChoice('language'));
  const launched = useLaunched();
  const systemTheme = useColorScheme();
  const faces = useFaces(language);

  useLayoutEffect(() => {
    if (language !== currentLanguage()) changeLanguage(language);
  }, [language]);

  useEffect(
    () => (launched ? afterPaint(() => loadFonts(language), 0) : undefined),
    [language, launched],
  );

  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return useMemo(() => buildTheme(isDark, faces, readTextScale()), [isDark, faces]);
}
