// Asks for the password again after the Firebase session was lost. The logbook stays open.

import { FormProvider } from 'react-hook-form';
import ActionButton from '../../components/ActionButton';
import { useTypedForm } from '../../components/form/typedFields';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import Text from '../../components/Text';
import { useTranslation } from '../../i18n';
import { renewSession } from '../../stores/accountActions';
import { useSession } from '../../stores/sessionStore';
import { email, password, PasswordEntry, Refusal, showingRefusal } from './credentials';
import ForgotPassword from './ForgotPassword';

export default function RenewSessionScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useSession((state) => state.account);
  const form = useTypedForm({ email, password }, account);
  const submit = form.handleSubmit(
    showingRefusal(form, (values) => renewSession(values.password).then(() => navigation.goBack())),
  );
  return (
    <Page>
      <Panel icon="account-key" title={account.email}>
        <Text>{t('account.renewExplained')}</Text>
        <FormProvider {...form}>
          <PasswordEntry enterKeyHint="go" onSubmitEditing={submit} />
          <Refusal />
          <ActionButton busy={form.formState.isSubmitting} onPress={submit}>
            {t('common.screens.SignIn')}
          </ActionButton>
          <ForgotPassword />
        </FormProvider>
      </Panel>
    </Page>
  );
}
