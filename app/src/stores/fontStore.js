// The fonts that have been loaded so far. One that fails to load leaves the system's in its place.

import { create } from 'zustand';
import { loadFaces, loadIconFont, SYSTEM_FACES } from '../services/device/fonts';

export const useIconFont = create(() => ({}));

const useFacesByLanguage = create(() => ({}));

export const useFaces = (language) =>
  useFacesByLanguage((faces) => faces[language] ?? SYSTEM_FACES);

export const loadFonts = (language) =>
  Promise.allSettled([
    loadIconFont().then(useIconFont.setState),
    loadFaces(language).then((faces) => useFacesByLanguage.setState({ [language]: faces })),
  ]);
