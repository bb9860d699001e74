// Asks for the first and the last date to analyse.

import { FormProvider } from 'react-hook-form';
import DateEntry, { typedDate } from '../../components/form/DateEntry';
import { crossCheck, useTypedForm } from '../../components/form/typedFields';
import Popup from '../../components/Popup';
import { useTranslation } from '../../i18n';

const inOrder = crossCheck(
  'toDate',
  ({ fromDate, toDate }) => !(toDate < fromDate),
  'form.endBeforeStart',
);

export default function DateRangePopup({ range, onPick, onClose }) {
  const { t } = useTranslation();
  const form = useTypedForm({ fromDate: typedDate, toDate: typedDate }, range, inOrder);
  const apply = form.handleSubmit((picked) => {
    onPick(picked);
    onClose();
  });
  return (
    <Popup
      high
      title={t('common.periods.custom')}
      onDismiss={onClose}
      actions={[
        { text: t('common.cancel'), mode: 'tonal', onPress: onClose },
        { text: t('insight.filters.apply'), onPress: apply },
      ]}
    >
      <FormProvider {...form}>
        <DateEntry name="fromDate" label={t('insight.filters.from')} />
        <DateEntry name="toDate" label={t('insight.filters.to')} />
      </FormProvider>
    </Popup>
  );
}
