// Creates an account.

import ActionButton from '../../components/ActionButton';
import { useTypedForm } from '../../components/form/typedFields';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { enter } from '../../stores/accountActions';
import {
  email,
  EmailEntry,
  NEW_PASSWORD_LENGTH,
  newPassword,
  PasswordEntry,
  Refusal,
  showingRefusal,
} from './credentials';
import WelcomePage from './WelcomePage';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const form = useTypedForm({ email, password: newPassword }, {});
  const submit = form.handleSubmit(showingRefusal(form, (values) => enter('signUp', values)));
  return (
    <WelcomePage form={form}>
      <EmailEntry />
      <PasswordEntry
        autoComplete="new-password"
        hint={t('account.passwordRule', { min: NEW_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Refusal />
      <ActionButton busy={form.formState.isSubmitting} onPress={submit}>
        {t('account.create')}
      </ActionButton>
      <Caption>{t('account.onlyYou')}</Caption>
    </WelcomePage>
  );
}
