// A date that can be typed, or picked from a calendar.

import { lazy, useState } from 'react';
import { useController } from 'react-hook-form';
import { parseDate } from '@andon/core/exchange/dates';
import { t } from '../../i18n';
import CrashGuard from '../CrashGuard';
import IconTap from '../IconTap';
import { NumberEntry } from './inputs';
import { typed } from './typedFields';

const CalendarPopup = lazy(() => import('./CalendarPopup'));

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
        <CrashGuard part>
          <CalendarPopup
            title={label}
            date={parseDate(field.value)}
            onPick={field.onChange}
            onClose={() => setPicking(false)}
          />
        </CrashGuard>
      )}
    </>
  );
}
