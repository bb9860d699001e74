// The dashboard: off duty, vacant or occupied. It never scrolls, and the main button keeps its
// place in every state.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { returnLooksForgotten } from '@andon/core/shift/presses';
import AdSlot from '../../components/AdSlot';
import CrashGuard from '../../components/CrashGuard';
import { layout } from '../../components/layout';
import { useTranslation } from '../../i18n';
import { later } from '../../navigation/later';
import { useSettled } from '../../stores/afterPaint';
import { useNow } from '../../stores/clock';
import { useAwakeOnDuty } from '../../stores/dashboardHooks';
import { depart, passengerOff, takeOver } from '../../stores/pressActions';
import { useDutyState, useShift, useTrackedElsewhere } from '../../stores/shiftStore';
import { spacing } from '../../theme';
import AlertLine from './AlertLine';
import DashboardBar from './DashboardBar';
import DashboardNotice from './DashboardNotice';
import GoalCard from './GoalCard';
import MainButton from './MainButton';
import RideMeter from './RideMeter';
import SideButtons from './SideButtons';

const LateReturnPopup = later('LateReturnPopup');
const ShiftSheets = later('ShiftSheets');
const SuggestionCard = later('SuggestionCard');

// Suggestions are the heaviest part of the screen, so they follow a moment after the rest.
const Suggestions = () => useSettled() && <SuggestionCard />;

function Overlays({ boarding, fareOpen, onBoarding }) {
  const now = useNow();
  const overdue = useShift(({ log }) => log !== null && returnLooksForgotten(log, now));
  const settled = useSettled();
  return (
    <>
      {(settled || boarding || fareOpen) && (
        <ShiftSheets boarding={boarding} fareOpen={fareOpen} onBoarding={onBoarding} />
      )}
      {overdue && <LateReturnPopup />}
    </>
  );
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const duty = useDutyState();
  const elsewhere = useTrackedElsewhere();
  const fareOpen = useShift((state) => state.fareSheet !== null);
  const [boardingWanted, setBoarding] = useState(false);
  if (boardingWanted && duty !== 'vacant') setBoarding(false);
  const occupied = duty === 'occupied';
  const covered = boardingWanted || fareOpen;
  useAwakeOnDuty();

  const { press, ...main } = {
    off: { press: 'depart', icon: 'garage-open-variant', fill: 'action', onPress: depart },
    vacant: {
      press: 'passengerOn',
      icon: 'hail',
      fill: 'vacant',
      onPress: () => setBoarding(true),
    },
    occupied: { press: 'passengerOff', icon: 'exit-run', fill: 'occupied', onPress: passengerOff },
    elsewhere: {
      press: 'takeOver',
      icon: 'cellphone-arrow-down',
      fill: 'action',
      onPress: takeOver,
    },
  }[elsewhere ? 'elsewhere' : duty];

  return (
    <>
      <View aria-hidden={covered} inert={covered} style={layout.fill}>
        <DashboardBar />
        <View style={[layout.wide, styles.dashboard, { marginBottom: bottom }]}>
          <View style={styles.readings}>
            <DashboardNotice />
            <CrashGuard part>{occupied && <RideMeter />}</CrashGuard>
            {/* Hidden, not unmounted: that makes Passenger off quicker. */}
            <View style={[layout.stack, occupied && styles.hidden]}>
              <CrashGuard part>
                <AlertLine />
                <GoalCard />
              </CrashGuard>
            </View>
            {!occupied && !fareOpen && (
              <CrashGuard part>
                <Suggestions />
                <AdSlot placement="home" />
              </CrashGuard>
            )}
          </View>
          <SideButtons />
          <MainButton label={t(`shift.presses.${press}`)} {...main} />
        </View>
      </View>
      <CrashGuard part>
        {duty !== 'off' && (
          <Overlays boarding={boardingWanted} fareOpen={fareOpen} onBoarding={setBoarding} />
        )}
      </CrashGuard>
    </>
  );
}

const styles = StyleSheet.create({
  dashboard: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.sm, gap: spacing.sm },
  hidden: { display: 'none' },
  // Wider than its column, so that clipping leaves the cards' shadows alone.
  readings: {
    flex: 1,
    gap: spacing.sm,
    overflow: 'hidden',
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.xs,
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
});
