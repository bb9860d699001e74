// Deletes the account with all its records. It also works signed out, as the web address for
// deletion that the stores ask for.

import { FormProvider } from 'react-hook-form';
import ActionButton from '../../components/ActionButton';
import { useTypedForm } from '../../components/form/typedFields';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import Text, { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { deleteAccount } from '../../stores/accountActions';
import { announce, ask } from '../../stores/promptStore';
import { useSession } from '../../stores/sessionStore';
import { email, EmailEntry, password, PasswordEntry, Refusal, showingRefusal } from './credentials';

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useSession((state) => state.account);
  const form = useTypedForm({ email, password }, account ?? {});
  const busy = form.formState.isSubmitting;

  async function confirmAndDelete(credentials) {
    const confirmed = await ask({
      title: t('account.deleteTitle'),
      body: t('account.deleteBody', { email: credentials.email }),
      confirmLabel: t('account.deleteEverything'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteAccount(credentials);
    form.reset();
    announce(t('account.deleted'));
  }

  return (
    <Page>
      <Panel icon="account-remove" title={account?.email ?? t('account.yourAccount')}>
        <Text>{t('account.deleteExplained')}</Text>
        {account && (
          <ActionButton
            mode="tonal"
            icon="tray-arrow-down"
            onPress={() => navigation.navigate('Exchange')}
          >
            {t('account.exportFirst')}
          </ActionButton>
        )}
        <FormProvider {...form}>
          {!account && <EmailEntry />}
          <PasswordEntry />
          <Refusal />
        </FormProvider>
        <ActionButton
          mode="danger"
          busy={busy}
          onPress={form.handleSubmit(showingRefusal(form, confirmAndDelete))}
        >
          {t('common.screens.DeleteAccount')}
        </ActionButton>
        {busy && <Caption>{t('account.deleting')}</Caption>}
      </Panel>
    </Page>
  );
}
