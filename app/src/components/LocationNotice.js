// Says what is wrong with location access, and leads to where it can be put right.

import { useTranslation } from '../i18n';
import {
  askWhileUsing,
  canOpenSettings,
  openLocationSettings,
  recheckLocation,
} from '../stores/trackingStore';
import Notice from './Notice';

export default function LocationNotice({ access, onDismiss }) {
  const { t } = useTranslation();
  const settings = canOpenSettings
    ? { actionLabel: t('location.openSettings'), onPress: openLocationSettings }
    : !onDismiss && { actionLabel: t('location.allowInBrowser'), onPress: recheckLocation };
  const remedy =
    access === 'unasked' ? { actionLabel: t('location.allow'), onPress: askWhileUsing } : settings;
  return (
    <Notice tint="warning" icon="map-marker-alert-outline" onDismiss={onDismiss} {...remedy}>
      {t(`location.problems.${access}`)}
    </Notice>
  );
}
