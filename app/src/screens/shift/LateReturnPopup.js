// After 24 hours on duty, asks when the driver really returned.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { HOUR_MS, clockOf, dateOf } from '@andon/core/calendar';
import { instantAfter } from '@andon/core/report/typedTimes';
import { lastPressAt } from '@andon/core/shift/shiftLog';
import { parseClockMinutes } from '@andon/core/typed';
import { ClockEntry } from '../../components/form/inputs';
import { crossCheck, typedClock, useTypedForm } from '../../components/form/typedFields';
import Popup from '../../components/Popup';
import Text from '../../components/Text';
import { formatDate, useTranslation } from '../../i18n';
import { useNow } from '../../stores/clock';
import { lateReturn } from '../../stores/pressActions';
import { useShift } from '../../stores/shiftStore';

const dateAndTime = (instant) => `${formatDate(dateOf(instant))} ${clockOf(instant)}`;

function ReturnTimeForm({ log, onLater }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastAt = lastPressAt(log);
  const form = useTypedForm(
    { returnAt: typedClock() },
    { returnAt: clockOf(lastAt) },
    crossCheck(
      'returnAt',
      ({ returnAt }) => !(instantAfter(lastAt, returnAt) > Date.now()),
      'form.future',
    ),
  );
  const meant = instantAfter(lastAt, parseClockMinutes(form.watch('returnAt')));

  const save = form.handleSubmit(async () => {
    if (await lateReturn(meant)) navigation.navigate('Report', { reportId: log.shift.reportId });
  });

  return (
    <Popup
      high
      title={t('shift.lateReturnTitle')}
      onDismiss={onLater}
      actions={[
        { text: t('shift.stillOnDuty'), mode: 'tonal', onPress: onLater },
        { text: t('shift.presses.lateReturn'), onPress: save },
      ]}
    >
      <Text>
        {t('shift.lateReturnBody', {
          depart: dateAndTime(log.shift.departAt),
          last: dateAndTime(lastAt),
        })}
      </Text>
      <FormProvider {...form}>
        <ClockEntry
          name="returnAt"
          label={t('report.returnTime')}
          hint={Number.isNaN(meant) ? undefined : dateAndTime(meant)}
        />
      </FormProvider>
    </Popup>
  );
}

export default function LateReturnPopup() {
  const log = useShift((state) => state.log);
  const now = useNow();
  const [quietUntil, setQuietUntil] = useState(0);
  if (!log || now < quietUntil) return null;
  return <ReturnTimeForm log={log} onLater={() => setQuietUntil(now + 3 * HOUR_MS)} />;
}
