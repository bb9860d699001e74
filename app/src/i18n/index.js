// Japanese and English texts, and dates written the way each language writes them.

import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja as jaDates } from 'date-fns/locale/ja';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { create } from 'zustand';
import { startOfDate, wallClock } from '@andon/core/calendar';
import en from './en/texts';
import ja from './ja/texts';

export function resolveLanguage(choice) {
  if (choice !== 'system') return choice;
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

i18next.init({
  lng: 'en',
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it shows, and the printed report escapes its own text.
  interpolation: { escapeValue: false },
});

// Most texts take no values, and looking them up again was a tenth of every redraw.
function translationFor(language) {
  const translate = i18next.getFixedT(language);
  const plain = {};
  return {
    language,
    t: (key, values) => (values ? translate(key, values) : (plain[key] ??= translate(key))),
  };
}

// Gives { t, language }, and redraws the component when the language changes.
export const useTranslation = create(() => translationFor(resolveLanguage('system')));

export const t = (key, values) => useTranslation.getState().t(key, values);
export const currentLanguage = () => useTranslation.getState().language;
export const changeLanguage = (language) => useTranslation.setState(translationFor(language));

// `pattern` names one of the patterns under common.dates.
export const formatDate = (date, pattern = 'day') =>
  format(wallClock(startOfDate(date)), t(`common.dates.${pattern}`), {
    locale: currentLanguage() === 'ja' ? jaDates : enUS,
  });

export const formatPeriod = ({ from, to }, pattern = 'short') =>
  from === to
    ? formatDate(from, pattern)
    : t('common.range', { from: formatDate(from, pattern), to: formatDate(to, pattern) });
