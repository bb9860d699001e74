// Corrects a ride or adds one by hand. In a review, saving moves on to the next flagged ride.

import { useState } from 'react';
import * as v from 'valibot';
import { formatYen } from '@andon/core/figures';
import { newRide } from '@andon/core/records/blanks';
import { rideFields } from '@andon/core/records/schemas';
import { flaggedRides } from '@andon/core/report/rows';
import { rideChargeYen } from '@andon/core/report/totals';
import { recordsOf } from '@andon/core/shift/shiftLog';
import { parseAmount } from '@andon/core/typed';
import { METHODS, PAYMENTS } from '@andon/core/vocabulary';
import { optionsFor } from '../../components/Choices';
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
  typed,
  typedAmount,
  typedClock,
  typedText,
  useTypedForm,
} from '../../components/form/typedFields';
import { METHOD_ICONS } from '../../components/icons';
import Panel from '../../components/Panel';
import { SwitchRow } from '../../components/SettingRows';
import { t, useTranslation } from '../../i18n';
import { deleteRow, newId, saveRow } from '../../stores/reportStore';
import RidePlaces from './RidePlaces';
import { clockText, settleTimes } from './rowForm';
import ShiftChoice from './ShiftChoice';
import WithReport, { Gone } from './WithReport';

const fields = {
  shiftId: chosen,
  fareYen: typedAmount(rideFields.fareYen),
  pickupFeeYen: typedAmount(rideFields.pickupFeeYen, 0),
  tollYen: typedAmount(rideFields.tollYen, 0),
  ownTollYen: typedAmount(rideFields.ownTollYen, 0),
  payment: chosen,
  secondPayment: chosen,
  secondPaymentYen: typedAmount(rideFields.secondPaymentYen, 0),
  from: typedClock(),
  to: typedClock(),
  method: chosen,
  distanceM: typed(
    (km) => Math.round(parseAmount(km || '0') * 1000),
    (metres) => v.is(rideFields.distanceM, metres),
    () => t('form.km'),
  ),
  passengers: typedAmount(rideFields.passengers, 0),
  onPlace: typedText(rideFields.onPlace),
  offPlace: typedText(rideFields.offPlace),
  note: typedText(rideFields.note),
};

const secondPaymentFits = crossCheck(
  'secondPaymentYen',
  (ride) => !(ride.secondPaymentYen > rideChargeYen(ride)),
  'report.secondTooHigh',
);

function RideForm({ logs, ride, isNew, onDone }) {
  const { t } = useTranslation();
  const shown = {
    from: clockText(ride.onAt),
    to: clockText(ride.offAt),
    distanceM: ride.distanceM / 1000,
  };
  const form = useTypedForm(fields, { ...ride, ...shown }, secondPaymentFits);
  const [payment, secondPayment] = form.watch(['payment', 'secondPayment']);
  const payments = optionsFor(t, 'payments', PAYMENTS);

  function payTwoWays(split) {
    form.setValue('secondPayment', split ? PAYMENTS.find((way) => way !== payment) : null, {
      shouldDirty: true,
    });
    form.setValue('secondPaymentYen', '');
  }

  function save({ from, to, ...values }) {
    const recorded = { from: ride.onAt, to: ride.offAt };
    const span = settleTimes(form, logs, {
      id: ride.id,
      shiftId: values.shiftId,
      typed: { from, to },
      recorded,
    });
    if (!span) return false;
    const changed = changedFields(ride, { ...values, onAt: span.from, offAt: span.to });
    return saveRow('rides', ride, { ...changed, needsReview: false });
  }

  return (
    <FormPage
      form={form}
      onSave={save}
      saveLabel={onDone && t('report.saveAndNext')}
      onDelete={!isNew && (() => deleteRow('rides', ride.id))}
      deleteLabel={t('report.deleteRide')}
      onDone={onDone}
    >
      <Panel>
        {isNew && <ShiftChoice logs={logs} />}
        <Pair>
          <ClockEntry name="from" label={t('report.onTime')} />
          <ClockEntry name="to" label={t('report.offTime')} />
        </Pair>
        <Pair>
          <NumberEntry
            name="fareYen"
            label={t('common.inYen', { label: t('fare.fareYen') })}
            hint={
              ride.computedFareYen > 0 &&
              t('report.computedFare', { fare: formatYen(ride.computedFareYen) })
            }
          />
          <NumberEntry
            name="pickupFeeYen"
            label={t('common.inYen', { label: t('fare.pickupFeeYen') })}
          />
        </Pair>
        <ChoiceEntry name="payment" label={t('fare.payment')} options={payments} />
        <SwitchRow
          title={t('report.paidTwoWays')}
          value={secondPayment !== null}
          onChange={payTwoWays}
        />
        {secondPayment !== null && (
          <>
            <ChoiceEntry
              name="secondPayment"
              label={t('report.secondPayment')}
              options={payments}
            />
            <NumberEntry name="secondPaymentYen" label={t('report.secondPaymentYen')} />
          </>
        )}
        <Pair>
          <NumberEntry
            name="tollYen"
            label={t('common.inYen', { label: t('fare.tollYen') })}
            hint={t('report.tollHint')}
          />
          <NumberEntry
            name="ownTollYen"
            label={t('common.inYen', { label: t('fare.ownTollYen') })}
            hint={t('report.ownTollHint')}
          />
        </Pair>
      </Panel>
      <RidePlaces ride={ride} />
      <Panel>
        <ChoiceEntry
          name="method"
          label={t('report.method')}
          options={optionsFor(t, 'methods', METHODS, METHOD_ICONS)}
        />
        <Pair>
          <NumberEntry name="distanceM" label={t('report.distanceKm')} inputMode="decimal" />
          <NumberEntry name="passengers" label={t('report.totals.passengers')} />
        </Pair>
        <TextEntry name="note" label={t('report.note')} multiline />
      </Panel>
    </FormPage>
  );
}

function RideEditor({ logs, route, navigation }) {
  const { rideId, review } = route.params;
  // As it was when the form opened: only what the driver changes from this is saved.
  const [ride] = useState(() =>
    rideId
      ? recordsOf(logs).rides.find(({ id }) => id === rideId)
      : newRide({
          id: newId(),
          shiftId: logs[0].shift.id,
          onAt: null,
          fareYen: null,
          payment: 'cash',
          manual: true,
        }),
  );
  if (!ride) return <Gone />;
  const next = review && flaggedRides(logs).find(({ id }) => id !== rideId);
  const onDone = next ? () => navigation.setParams({ rideId: next.id }) : undefined;
  return <RideForm logs={logs} ride={ride} isNew={!rideId} onDone={onDone} />;
}

export default function RideScreen(props) {
  const { reportId, rideId } = props.route.params;
  return (
    <WithReport hold reportId={reportId}>
      {(logs) => <RideEditor key={rideId} logs={logs} {...props} />}
    </WithReport>
  );
}
