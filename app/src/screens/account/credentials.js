// The e-mail and password fields, and Firebase's refusals in plain words.

import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import * as v from 'valibot';
import { TextEntry } from '../../components/form/inputs';
import IconTap from '../../components/IconTap';
import Notice from '../../components/Notice';
import { t, useTranslation } from '../../i18n';

export const NEW_PASSWORD_LENGTH = 8;

// NFKC, because a Japanese keyboard readily types a full-width @.
export const email = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.rfcEmail(() => t('account.badEmail')),
);
export const password = v.pipe(
  v.string(),
  v.nonEmpty(() => t('account.noPassword')),
);
export const newPassword = v.pipe(
  v.string(),
  v.minLength(NEW_PASSWORD_LENGTH, () => t('account.passwordRule', { min: NEW_PASSWORD_LENGTH })),
);

const REFUSALS = {
  'auth/invalid-credential': 'wrong',
  'auth/wrong-password': 'wrong',
  'auth/user-not-found': 'wrong',
  'auth/invalid-email': 'wrong',
  'auth/email-already-in-use': 'taken',
  'auth/weak-password': 'weak',
  'auth/password-does-not-meet-requirements': 'weak',
  'auth/too-many-requests': 'tooMany',
  'auth/user-disabled': 'disabled',
  'auth/user-mismatch': 'replaced',
  'auth/network-request-failed': 'offline',
  // This is how a callable reports a network failure.
  'functions/internal': 'interrupted',
  'functions/deadline-exceeded': 'interrupted',
};

// Wraps an action so that its refusal shows in the form, which stays as it was typed.
export const showingRefusal = (form, action) => (values) =>
  action(values).catch((error) =>
    form.setError('root', { message: t(`account.refusals.${REFUSALS[error.code] ?? 'other'}`) }),
  );

export function Refusal() {
  const { root } = useFormState().errors;
  return root ? <Notice tint="error">{root.message}</Notice> : null;
}

export function EmailEntry() {
  const { setFocus } = useFormContext();
  return (
    <TextEntry
      name="email"
      label={useTranslation().t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      onSubmitEditing={() => setFocus('password')}
    />
  );
}

export function PasswordEntry(props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextEntry
      name="password"
      label={t('account.password')}
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      button={
        <IconTap
          icon={shown ? 'eye-off' : 'eye'}
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
