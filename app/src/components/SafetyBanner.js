// Tells the driver to operate the app only while stopped.

import { useTranslation } from '../i18n';
import Notice from './Notice';

export default function SafetyBanner() {
  return (
    <Notice tint="warning" icon="car-brake-parking">
      {useTranslation().t('common.safety')}
    </Notice>
  );
}
