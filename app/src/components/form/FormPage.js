// A screen that is one form. Save stays in view, and leaving with unsaved typing asks first.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { ask, dismissMessage } from '../../stores/promptStore';
import { size } from '../../theme';
import ActionButton from '../ActionButton';
import { layout } from '../layout';
import Notice from '../Notice';
import Page from '../Page';

// `onSave(values)` and `onDelete()` resolve to whether they succeeded. The screen then closes,
// unless `onDone` or `onDeleted` has somewhere else to go.
export default function FormPage({
  form,
  onSave,
  saveLabel,
  onDelete,
  deleteLabel,
  onDone,
  onDeleted = onDone,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, errors } = form.formState;
  const done = useRef(false);

  // An earlier message would lie over the fields.
  useEffect(dismissMessage, []);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      body: t('form.discardBody'),
      confirmLabel: t('form.discard'),
      destructive: true,
    };
    if (done.current || (await ask(question))) navigation.dispatch(data.action);
  });

  const finishWith =
    (action, leave = navigation.goBack) =>
    async (values) => {
      if (done.current || !(await action(values))) return;
      done.current = true;
      leave();
    };

  const footer = (
    <View style={layout.stack}>
      {errors.root && <Notice tint="error">{errors.root.message}</Notice>}
      <ActionButton
        busy={isSubmitting}
        onPress={form.handleSubmit(finishWith(onSave, onDone))}
        style={styles.save}
      >
        {saveLabel ?? t('common.save')}
      </ActionButton>
    </View>
  );

  return (
    <FormProvider {...form}>
      <Page footer={footer}>
        {children}
        {onDelete && (
          <ActionButton
            mode="danger"
            icon="trash-can-outline"
            onPress={finishWith(onDelete, onDeleted)}
          >
            {deleteLabel}
          </ActionButton>
        )}
      </Page>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  save: { minHeight: size.shiftTarget },
});
