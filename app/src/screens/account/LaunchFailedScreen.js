// Shown when the phone's database cannot be opened.

import { reloadAppAsync } from 'expo';
import ActionButton from '../../components/ActionButton';
import Placard from '../../components/Placard';
import { useTranslation } from '../../i18n';
import { closeSession, useSession } from '../../stores/sessionStore';

// In a browser the database engine cannot recover from a failed start, so the app starts anew.
const restart = () => reloadAppAsync();

export default function LaunchFailedScreen() {
  const { t } = useTranslation();
  const problem = useSession((state) => state.problem);
  return (
    <Placard
      icon="database-alert"
      title={t('common.launchFailed')}
      detail={t(`common.storage.${problem}`)}
    >
      <ActionButton onPress={restart}>{t('common.tryAgain')}</ActionButton>
      {problem !== 'other_tab' && (
        <ActionButton mode="text" onPress={() => closeSession().then(restart)}>
          {t('account.signOut')}
        </ActionButton>
      )}
    </Placard>
  );
}
