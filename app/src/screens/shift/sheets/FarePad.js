// The Fare sheet. The drop-off is already saved; this confirms or corrects what was paid.

import { memo, useCallback, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { likelyMeterReadings } from '@andon/core/fare/meterReadings';
import { formatYen } from '@andon/core/figures';
import {
  chooseField,
  entryProblem,
  pressKey,
  setAmount,
  startEntry,
} from '@andon/core/shift/fareEntry';
import { MAX_FARE_YEN, PAYMENTS } from '@andon/core/vocabulary';
import Notice from '../../../components/Notice';
import { t, useTranslation } from '../../../i18n';
import { saveFare, skipFare } from '../../../stores/pressActions';
import { fareTableOf, useSettings } from '../../../stores/profileStore';
import { useShift } from '../../../stores/shiftStore';
import AmountTab from './AmountTab';
import ChipRow from './ChipRow';
import FareButtons, { UndoDropOff } from './FareButtons';
import Keypad from './Keypad';
import SheetBody from './SheetBody';

const USUAL_PICKUP_FEES = [0, 300, 400, 500];

const paymentText = (payment) => t(`common.paymentsShort.${payment}`);

export default memo(function FarePad({ ride, travel, habit, onNextPassenger }) {
  const { t } = useTranslation();
  const table = useSettings(fareTableOf);
  const pressFailure = useShift((state) => state.pressFailure);
  const [steps, addStep] = useReducer((earlier, step) => [...earlier, step], []);
  const [payment, setPayment] = useState(null);
  const [refused, setRefused] = useState(false);

  // The driver's steps are replayed over the estimate, which late fixes may still raise.
  const entry = steps.reduce((last, step) => step(last), startEntry(ride, habit.pickupFeeYen));
  const onKey = useCallback((key) => addStep((last) => pressKey(last, key)), []);
  const onField = useCallback((field) => addStep((last) => chooseField(last, field)), []);
  const problem = entryProblem(entry);
  const message =
    refused && problem ? t(`fare.${problem.code}`, { max: formatYen(MAX_FARE_YEN) }) : pressFailure;
  // Any distance will do while the ride goes on: it has the chips drawn ahead.
  const distanceM = ride.offAt === null ? 1 : ride.distanceM;
  const quickAmounts = {
    fareYen: likelyMeterReadings(table, { ...travel, distanceM }, ride.onAt),
    pickupFeeYen: USUAL_PICKUP_FEES,
    tollYen: [0],
  }[entry.field];

  const save = useLatestCallback(() => {
    if (!problem) return saveFare(ride.id, { ...entry.amounts, payment: payment ?? habit.payment });
    onField(problem.field);
    setRefused(true);
    return false;
  });

  // A sheet that the driver never touched confirms nothing, so that ride stays flagged.
  const nextPassenger = useLatestCallback(async () => {
    if (await (steps.length > 0 || payment ? save() : skipFare())) onNextPassenger();
  });

  const amountTab = (field, large) => (
    <AmountTab
      field={field}
      yen={entry.amounts[field]}
      large={large}
      chosen={entry.field === field}
      onChoose={onField}
    />
  );

  return (
    <>
      <SheetBody>
        <View style={styles.row}>{amountTab('fareYen', true)}</View>
        <View style={styles.row}>
          {amountTab('pickupFeeYen')}
          {amountTab('tollYen')}
          <UndoDropOff />
        </View>
        {message || quickAmounts.length === 0 ? (
          <Notice tint={message ? 'error' : 'info'}>{message ?? t('fare.noDistance')}</Notice>
        ) : (
          <ChipRow
            label={t('fare.likelyAmounts')}
            values={quickAmounts}
            textOf={formatYen}
            figures
            value={entry.amounts[entry.field]}
            onChange={(yen) => addStep((last) => setAmount(last, yen))}
          />
        )}
        <Keypad onKey={onKey} />
        <ChipRow
          label={t('fare.payment')}
          values={PAYMENTS}
          textOf={paymentText}
          value={payment ?? habit.payment}
          onChange={setPayment}
        />
      </SheetBody>
      <FareButtons onNextPassenger={nextPassenger} onSave={save} style={styles.row} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
