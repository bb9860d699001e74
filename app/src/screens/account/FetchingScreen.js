// Shown after sign-in until the server has said whether this driver already has a profile.

import ActionButton from '../../components/ActionButton';
import Page from '../../components/Page';
import Placard from '../../components/Placard';
import { useTranslation } from '../../i18n';
import { signOut } from '../../stores/accountActions';
import { workWithoutProfile } from '../../stores/stageStore';
import { useSync } from '../../stores/syncStore';

export default function FetchingScreen() {
  const { t } = useTranslation();
  const { problem, sessionLost, retry } = useSync();
  const trouble = sessionLost ? t('sync.sessionLost') : problem && t(`sync.problems.${problem}`);
  return (
    <Page>
      <Placard
        icon={trouble ? 'cloud-off-outline' : 'cloud-download-outline'}
        title={t(trouble ? 'account.fetchFailed' : 'account.fetching')}
        detail={trouble}
      >
        {problem && <ActionButton onPress={() => retry()}>{t('common.tryAgain')}</ActionButton>}
        <ActionButton mode="tonal" onPress={workWithoutProfile}>
          {t('account.workNow')}
        </ActionButton>
        <ActionButton mode="text" onPress={signOut}>
          {t('account.signOut')}
        </ActionButton>
      </Placard>
    </Page>
  );
}
