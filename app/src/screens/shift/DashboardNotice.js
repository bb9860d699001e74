// The one thing, if any, that most needs the driver's attention on the dashboard.

import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import LocationNotice from '../../components/LocationNotice';
import Notice from '../../components/Notice';
import RestoreProgress from '../../components/RestoreProgress';
import { useTranslation } from '../../i18n';
import { useShift, useTrackedElsewhere } from '../../stores/shiftStore';
import { useSync } from '../../stores/syncStore';
import { recheckLocation, useLocationAccess, useTracking } from '../../stores/trackingStore';

function useNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pressFailure = useShift((state) => state.pressFailure);
  const elsewhere = useTrackedElsewhere();
  const { access } = useLocationAccess();
  const trackingFailed = useTracking((state) => state.failed);
  const sessionLost = useSync((state) => state.sessionLost);
  const deleted = useSync((state) => state.problem === 'account_deleted');
  const restoring = useSync((state) => state.restore !== null);
  const [warned, setWarned] = useState(false);

  const leadTo = (screen, text) => (
    <Notice
      tint="warning"
      actionLabel={t(`common.screens.${screen}`)}
      onPress={() => navigation.navigate(screen)}
    >
      {text}
    </Notice>
  );

  if (pressFailure) return <Notice tint="error">{pressFailure}</Notice>;
  if (deleted) return leadTo('Settings', t('sync.problems.account_deleted'));
  if (elsewhere) return <Notice icon="cellphone-link">{t('shift.trackedElsewhere')}</Notice>;
  if (access && access !== 'always' && access !== 'while_using')
    return <LocationNotice access={access} />;
  if (trackingFailed) {
    return (
      <Notice tint="error" actionLabel={t('common.tryAgain')} onPress={recheckLocation}>
        {t('location.trackingFailed')}
      </Notice>
    );
  }
  if (sessionLost) return leadTo('RenewSession', t('sync.sessionLost'));
  if (restoring) return <RestoreProgress />;
  if (access === 'while_using' && !warned) {
    return <LocationNotice access={access} onDismiss={() => setWarned(true)} />;
  }
  return null;
}

export default memo(function DashboardNotice({ style }) {
  const notice = useNotice();
  return notice && <View style={style}>{notice}</View>;
});
