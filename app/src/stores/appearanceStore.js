// Theme, language and fonts. They follow the profile; until Setup has saved one, the choice
// lives here.

import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { changeLanguage, currentLanguage, resolveLanguage } from '../i18n';
import { loadFaces, SYSTEM_FACES } from '../services/device/fonts';
import { readTextScale } from '../services/device/textSize';
import { buildTheme } from '../theme';
import { isSetUp, saveProfile, useSettings } from './profileStore';
import { useSession } from './sessionStore';

const useUnsavedChoice = create(() => ({ theme: 'system', language: 'system' }));

// `field` is 'theme' or 'language'.
export function useAppearanceChoice(field) {
  const saved = useSettings((state) => isSetUp(state) && state.profile[field]);
  const unsaved = useUnsavedChoice((state) => state[field]);
  return saved || unsaved;
}

export function chooseAppearance(choice) {
  useUnsavedChoice.setState(choice);
  if (isSetUp(useSettings.getState())) saveProfile(choice);
}

// Applies the language and returns the theme. Only the root of the app calls this.
export function useAppearance() {
  const theme = useAppearanceChoice('theme');
  const language = resolveLanguage(useAppearanceChoice('language'));
  const launched = useSession((state) => state.status !== 'launching');
  const systemTheme = useColorScheme();
  const [faces, setFaces] = useState({});

  useLayoutEffect(() => {
    if (language !== currentLanguage()) changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (!launched) return;
    loadFaces(language).then(
      (loaded) => setFaces((others) => ({ ...others, [language]: loaded })),
      // The system's typeface stays.
      () => {},
    );
  }, [language, launched]);

  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const shownFaces = faces[language] ?? SYSTEM_FACES;
  return useMemo(() => buildTheme(isDark, shownFaces, readTextScale()), [isDark, shownFaces]);
}
