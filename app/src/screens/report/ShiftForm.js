// A shift's own items: its times, a total in place of rides, and the head of the paper report.

import { dateOfShift } from '@andon/core/calendar';
import { shiftFields } from '@andon/core/records/schemas';
import { hasTimes } from '@andon/core/report/rows';
import { shiftTimes } from '@andon/core/report/typedTimes';
import { hasLump } from '@andon/core/shift/shiftLog';
import { WEATHERS } from '@andon/core/vocabulary';
import { optionsFor } from '../../components/Choices';
import DateEntry, { typedDate } from '../../components/form/DateEntry';
import FormPage from '../../components/form/FormPage';
import {
  ChoiceEntry,
  ClockEntry,
  NumberEntry,
  Pair,
  TextEntry,
} from '../../components/form/inputs';
import {
  changedFields,
  chosen,
  crossCheck,
  typedAmount,
  typedClock,
  typedText,
  useTypedForm,
} from '../../components/form/typedFields';
import { WEATHER_ICONS } from '../../components/icons';
import Panel from '../../components/Panel';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { findShiftClash, saveShift } from '../../stores/reportStore';
import { clockText, refuse } from './rowForm';

const fieldsFor = ({ needsDepart, needsReturn }) => ({
  date: typedDate,
  from: typedClock(needsDepart ? NaN : null),
  to: typedClock(needsReturn ? NaN : null),
  lumpRevenueYen: typedAmount(shiftFields.lumpRevenueYen, 0),
  lumpRides: typedAmount(shiftFields.lumpRides, 0),
  driverName: typedText(shiftFields.driverName),
  carNumber: typedText(shiftFields.carNumber),
  departOdometerKm: typedAmount(shiftFields.departOdometerKm, null),
  returnOdometerKm: typedAmount(shiftFields.returnOdometerKm, null),
  weather: chosen,
  note: typedText(shiftFields.note),
});

const odometerRises = crossCheck(
  'returnOdometerKm',
  ({ departOdometerKm, returnOdometerKm }) => !((returnOdometerKm ?? Infinity) < departOdometerKm),
  'report.odometerBackwards',
);

// `log` is the shift as it was when the form opened, and `logs` its whole report as it is now.
export default function ShiftForm({ log: { shift, rides }, logs, ...page }) {
  const { t } = useTranslation();
  const active = shift.status === 'active';
  // Only a day that is known by its total alone may go without times.
  const needsDepart = active || (rides.length > 0 && hasTimes(shift));
  const form = useTypedForm(
    fieldsFor({ needsDepart, needsReturn: needsDepart && !active }),
    {
      ...shift,
      date: dateOfShift(shift),
      from: hasTimes(shift) ? clockText(shift.departAt) : '',
      to: clockText(shift.returnAt),
      lumpRevenueYen: shift.lumpRevenueYen || '',
      lumpRides: shift.lumpRides || '',
      weather: null,
    },
    odometerRises,
    crossCheck(
      'to',
      ({ from, to }) => active || (from === null) === (to === null),
      'report.bothTimes',
    ),
  );

  async function save({ date, from, to, weather, ...values }) {
    const changed = changedFields(shift, { ...values, ...shiftTimes(shift, { date, from, to }) });
    const moved = logs.length === 0 || 'departAt' in changed || 'returnAt' in changed;
    const clash = moved && (await findShiftClash(logs, { ...shift, ...changed }));
    return clash
      ? refuse(form, clash)
      : saveShift(shift, { ...changed, needsReview: false }, weather);
  }

  return (
    <FormPage form={form} onSave={save} deleteLabel={t('report.deleteShift')} {...page}>
      <Panel>
        <DateEntry name="date" label={t('report.date')} />
        <Pair>
          <ClockEntry name="from" label={t('report.departTime')} />
          {!active && <ClockEntry name="to" label={t('report.returnTime')} />}
        </Pair>
        {!active && <Caption>{t('report.nextDayHint')}</Caption>}
      </Panel>
      {!active && (rides.length === 0 || hasLump(shift)) && (
        <Panel title={t('report.dayTotal')}>
          <Pair>
            <NumberEntry
              name="lumpRevenueYen"
              label={t('common.inYen', { label: t('report.totals.revenue') })}
            />
            <NumberEntry name="lumpRides" label={t('report.totals.rides')} />
          </Pair>
          <Caption>{t('report.dayTotalHint')}</Caption>
        </Panel>
      )}
      <Panel>
        <Pair>
          <TextEntry name="driverName" label={t('report.driverName')} />
          <TextEntry name="carNumber" label={t('report.carNumber')} />
        </Pair>
        <Pair>
          <NumberEntry
            name="departOdometerKm"
            label={t('report.departOdometer')}
            placeholder="km"
          />
          <NumberEntry
            name="returnOdometerKm"
            label={t('report.returnOdometer')}
            placeholder="km"
          />
        </Pair>
        {rides.length > 0 && (
          <ChoiceEntry
            name="weather"
            label={t('report.weatherForAll')}
            options={optionsFor(t, 'weathers', WEATHERS, WEATHER_ICONS)}
          />
        )}
        <TextEntry name="note" label={t('report.note')} multiline />
      </Panel>
    </FormPage>
  );
}
