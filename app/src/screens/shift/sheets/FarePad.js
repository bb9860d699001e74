// The Fare sheet. The drop-off is already saved; this confirms or corrects what was paid.

import { useCallback, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import ActionButton from '../../../components/ActionButton';
import IconTap from '../../../components/IconTap';
import Notice from '../../../components/Notice';
import { t, useTranslation } from '../../../i18n';
import { saveFare, skipFare, undoPress } from '../../../stores/pressActions';
import { fareTableOf, useSettings } from '../../../stores/profileStore';
import { useShift } from '../../../stores/shiftStore';
import { spacing } from '../../../theme';
import { singleTap } from '../singleTap';
import AmountTab from './AmountTab';
import ChipRow from './ChipRow';
import Keypad from './Keypad';

const USUAL_PICKUP_FEES = [0, 300, 400, 500];

const paymentText = (payment) => t(`common.paymentsShort.${payment}`);

export default function FarePad({ ride, travel, habit, onNextPassenger }) {
  const { t } = useTranslation();
  const table = useSettings(fareTableOf);
  const pressFailure = useShift((state) => state.pressFailure);
  const [steps, addStep] = useReducer((earlier, step) => [...earlier, step], []);
  const [payment, setPayment] = useState(null);
  const [refused, setRefused] = useState(false);

  // The driver's steps are replayed over the estimate, which late fixes may still raise.
  const entry = steps.reduce((last, step) => step(last), startEntry(ride, habit.pickupFeeYen));
  const onKey = useCallback((key) => addStep((last) => pressKey(last, key)), []);
  const problem = entryProblem(entry);
  const message =
    refused && problem ? t(`fare.${problem.code}`, { max: formatYen(MAX_FARE_YEN) }) : pressFailure;
  const quickAmounts = {
    fareYen: likelyMeterReadings(table, { ...travel, distanceM: ride.distanceM }, ride.onAt),
    pickupFeeYen: USUAL_PICKUP_FEES,
    tollYen: [0],
  }[entry.field];

  function save() {
    if (!problem) return saveFare(ride.id, { ...entry.amounts, payment: payment ?? habit.payment });
    addStep((last) => chooseField(last, problem.field));
    setRefused(true);
    return false;
  }

  // A sheet that the driver never touched confirms nothing, so that ride stays flagged.
  async function nextPassenger() {
    if (await (steps.length > 0 || payment ? save() : skipFare())) onNextPassenger();
  }

  const amountTab = (field, large) => (
    <AmountTab
      title={t(`fare.${field}`)}
      yen={entry.amounts[field]}
      large={large}
      chosen={entry.field === field}
      onPress={() => addStep((last) => chooseField(last, field))}
    />
  );

  return (
    <>
      <View style={styles.row}>{amountTab('fareYen', true)}</View>
      <View style={styles.row}>
        {amountTab('pickupFeeYen')}
        {amountTab('tollYen')}
        <IconTap
          icon="undo"
          label={t('shift.undoPress', { press: t('shift.presses.passengerOff') })}
          onPress={singleTap(undoPress)}
        />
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
      <View style={styles.row}>
        <ActionButton mode="text" onPress={singleTap(skipFare)} style={styles.action}>
          {t('fare.skip')}
        </ActionButton>
        <ActionButton
          mode="tonal"
          onPress={singleTap(nextPassenger)}
          style={[styles.action, styles.next]}
        >
          {t('fare.nextPassenger')}
        </ActionButton>
        <ActionButton onPress={singleTap(save)} style={[styles.action, styles.save]}>
          {t('common.save')}
        </ActionButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  action: { height: 64, minWidth: 64, paddingHorizontal: spacing.xs },
  next: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 2, minWidth: 104 },
});
