// A date that can be typed, or picked from a calendar.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { parseDate } from '@andon/core/exchange/dates';
import { t } from '../../i18n';
import IconTap from '../IconTap';
import CalendarPopup from './CalendarPopup';
import { NumberEntry } from './inputs';
import { typed } from './typedFields';

export const typedDate = typed(
  (text) => parseDate(text),
  (date) => date !== null,
  () => t('form.date'),
);

export default function DateEntry({ name, label }) {
  const { field } = useController({ name });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <NumberEntry
        name={name}
        label={label}
        button={
          <IconTap icon="calendar" label={t('form.pickDate')} onPress={() => setPicking(true)} />
        }
      />
      {picking && (
        <CalendarPopup
          title={label}
          date={parseDate(field.value)}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
