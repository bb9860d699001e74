// Signing out, and the way to deleting the account.

import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Text from '../../components/Text';
import { useTranslation } from '../../i18n';
import { forgetDeletedAccount, signOut } from '../../stores/accountActions';
import { announce, ask } from '../../stores/promptStore';
import { useSession } from '../../stores/sessionStore';
import { useDutyState } from '../../stores/shiftStore';
import { useSync } from '../../stores/syncStore';

export default function AccountPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession((state) => state.account?.email);
  const onDuty = useDutyState() !== 'off';
  const { pending, failed, problem, sessionLost } = useSync();

  async function confirmSignOut() {
    if (onDuty) return announce(t('account.signOutOnDuty'));
    const count = pending + failed;
    const body = count > 0 ? t('account.signOutPending', { count }) : t('account.signOutBody');
    const question = { title: t('account.signOutTitle'), body, confirmLabel: t('account.signOut') };
    if (await ask(question)) await signOut();
  }

  if (problem === 'account_deleted') {
    return (
      <Notice tint="error" actionLabel={t('account.forget')} onPress={forgetDeletedAccount}>
        {t('sync.problems.account_deleted')}
      </Notice>
    );
  }
  return (
    <Panel icon="account" title={t('account.yourAccount')}>
      <Text>{email}</Text>
      {sessionLost && (
        <ActionButton onPress={() => navigation.navigate('RenewSession')}>
          {t('common.screens.RenewSession')}
        </ActionButton>
      )}
      <ActionButton mode="tonal" icon="logout" onPress={confirmSignOut}>
        {t('account.signOut')}
      </ActionButton>
      <ActionButton
        mode="danger"
        icon="account-remove"
        onPress={() => navigation.navigate('DeleteAccount')}
      >
        {t('common.screens.DeleteAccount')}
      </ActionButton>
    </Panel>
  );
}
