// Japanese and English texts, and dates written the way each language writes them.

import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja as jaDates } from 'date-fns/locale/ja';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { startOfDate, wallClock } from '@andon/core/calendar';
import en from './en/texts';
import ja from './ja/texts';

export function resolveLanguage(choice) {
  if (choice !== 'system') return choice;
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

i18next.use(initReactI18next).init({
  lng: resolveLanguage('system'),
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it shows, and the printed report escapes its own text.
  interpolation: { escapeValue: false },
});

export const { t, changeLanguage } = i18next;
export const currentLanguage = () => i18next.language;

// `pattern` names one of the patterns under common.dates.
export const formatDate = (date, pattern = 'day') =>
  format(wallClock(startOfDate(date)), t(`common.dates.${pattern}`), {
    locale: i18next.language === 'ja' ? jaDates : enUS,
  });

export const formatPeriod = ({ from, to }, pattern = 'short') =>
  from === to
    ? formatDate(from, pattern)
    : t('common.range', { from: formatDate(from, pattern), to: formatDate(to, pattern) });
