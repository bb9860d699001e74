// Sends a link to reset the password to the address in the surrounding form.

import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import * as v from 'valibot';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import { useTranslation } from '../../i18n';
import { sendResetLink } from '../../stores/accountActions';
import { email, showingRefusal } from './credentials';

export default function ForgotPassword() {
  const { t } = useTranslation();
  const form = useFormContext();
  const [sentTo, setSentTo] = useState(null);

  const send = showingRefusal(form, async () => {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const address = v.parse(email, form.getValues('email'));
    await sendResetLink(address);
    setSentTo(address);
  });

  return (
    <>
      {sentTo && (
        <Notice icon="email-check-outline">{t('account.resetSent', { email: sentTo })}</Notice>
      )}
      <ActionButton mode="text" onPress={send}>
        {t('account.forgotPassword')}
      </ActionButton>
    </>
  );
}
