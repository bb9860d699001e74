// In a merged report, asks which shift a new row belongs to.

import { clockOf, dateOfShift } from '@andon/core/calendar';
import { ChoiceEntry } from '../../components/form/inputs';
import { formatDate, useTranslation } from '../../i18n';

export default function ShiftChoice({ logs }) {
  const { t } = useTranslation();
  const options = logs.map(({ shift }) => ({
    value: shift.id,
    label: `${formatDate(dateOfShift(shift))} ${clockOf(shift.departAt)}`,
  }));
  return (
    logs.length > 1 && (
      <ChoiceEntry name="shiftId" label={t('common.screens.Shift')} options={options} />
    )
  );
}
