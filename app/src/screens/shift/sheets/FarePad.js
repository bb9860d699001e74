// The Fare sheet. The drop-off is already saved; this confirms or corrects what was paid.

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { Chip } from '../../../components/Choices';
import IconTap from '../../../components/IconTap';
import Notice from '../../../components/Notice';
import useTextScale from '../../../components/useTextScale';
import { saveFare, skipFare, undoPress } from '../../../stores/pressActions';
import { fareTableOf, useSettings } from '../../../stores/profileStore';
import { useShift } from '../../../stores/shiftStore';
import { size, spacing } from '../../../theme';
import { singleTap } from '../singleTap';
import AmountTab from './AmountTab';
import Keypad from './Keypad';

const USUAL_PICKUP_FEES = [0, 300, 400, 500];

export default function FarePad({ ride, travel, habit, onNextPassenger }) {
  const { t } = useTranslation();
  const table = useSettings(fareTableOf);
  const pressFailure = useShift((state) => state.pressFailure);
  const chipVariant = useTextScale() > 1.15 ? 'labelSmall' : 'labelLarge';
  const [typed, setTyped] = useState(null);
  const [payment, setPayment] = useState(null);
  const [refused, setRefused] = useState(false);

  // Until the driver types, the estimate follows the ride, which late fixes may still lengthen.
  const entry = typed ?? startEntry(ride, habit.pickupFeeYen);
  const onKey = useCallback(
    (key) => setTyped((last) => pressKey(last ?? startEntry(ride, habit.pickupFeeYen), key)),
    [ride, habit],
  );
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
    setTyped(chooseField(entry, problem.field));
    setRefused(true);
    return false;
  }

  // A sheet that the driver never touched confirms nothing, so that ride stays flagged.
  async function nextPassenger() {
    if (await (typed || payment ? save() : skipFare())) onNextPassenger();
  }

  const amountTab = (field, large) => (
    <AmountTab
      title={t(`fare.${field}`)}
      yen={entry.amounts[field]}
      large={large}
      chosen={entry.field === field}
      onPress={() => setTyped(chooseField(entry, field))}
    />
  );
  const chip = (text, chosen, onPress) => (
    <Chip
      key={text}
      variant={chipVariant}
      chosen={chosen}
      onPress={singleTap(onPress)}
      style={styles.chip}
    >
      {text}
    </Chip>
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
        <View role="radiogroup" aria-label={t('fare.likelyAmounts')} style={styles.row}>
          {quickAmounts.map((yen) =>
            chip(formatYen(yen), yen === entry.amounts[entry.field], () =>
              setTyped(setAmount(entry, yen)),
            ),
          )}
        </View>
      )}
      <Keypad onKey={onKey} />
      <View role="radiogroup" aria-label={t('fare.payment')} style={styles.row}>
        {PAYMENTS.map((way) =>
          chip(t(`common.paymentsShort.${way}`), way === (payment ?? habit.payment), () =>
            setPayment(way),
          ),
        )}
      </View>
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
  chip: { flexGrow: 1, minWidth: size.shiftTarget, height: size.shiftTarget, paddingHorizontal: 0 },
  action: { height: 64, minWidth: 64, paddingHorizontal: spacing.xs },
  next: { flex: 1 },
  save: { flex: 1 },
});
