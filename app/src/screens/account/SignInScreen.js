// Sign-in with e-mail and password, with a way to reset the password or to sign up.

import ActionButton from '../../components/ActionButton';
import { useTypedForm } from '../../components/form/typedFields';
import { useTranslation } from '../../i18n';
import { enter } from '../../stores/accountActions';
import { email, EmailEntry, password, PasswordEntry, Refusal, showingRefusal } from './credentials';
import ForgotPassword from './ForgotPassword';
import WelcomePage from './WelcomePage';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useTypedForm({ email, password }, {});
  const submit = form.handleSubmit(showingRefusal(form, (values) => enter('signIn', values)));
  return (
    <WelcomePage form={form}>
      <EmailEntry />
      <PasswordEntry enterKeyHint="go" onSubmitEditing={submit} />
      <Refusal />
      <ActionButton busy={form.formState.isSubmitting} onPress={submit}>
        {t('common.screens.SignIn')}
      </ActionButton>
      <ActionButton mode="tonal" onPress={() => navigation.navigate('SignUp')}>
        {t('common.screens.SignUp')}
      </ActionButton>
      <ForgotPassword />
    </WelcomePage>
  );
}
