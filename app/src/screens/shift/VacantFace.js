// The dashboard with no passenger aboard, on duty or off.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dutyState } from '@andon/core/shift/presses';
import AdSlot from '../../components/AdSlot';
import CrashGuard from '../../components/CrashGuard';
import { layout } from '../../components/layout';
import { later } from '../../navigation/later';
import { useLagging } from '../../stores/afterPaint';
import { depart } from '../../stores/pressActions';
import { useLaunched } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import AlertLine from './AlertLine';
import GoalCard from './GoalCard';
import MainButton from './MainButton';
import SideButtons from './SideButtons';

const SuggestionCard = later('SuggestionCard');

function AboveMainButton({ log, lastPress, fareSheet }) {
  const free = dutyState(log) !== 'occupied' && fareSheet === null;
  // Suggestions are the heaviest part, so they follow a moment after the rest.
  const advising = useLagging(free, false) && free;

  return (
    <>
      <View style={styles.readings}>
        <CrashGuard part>
          <AlertLine />
          <GoalCard log={log} />
        </CrashGuard>
        {advising && (
          <CrashGuard part>
            <SuggestionCard />
            <AdSlot placement="home" />
          </CrashGuard>
        )}
      </View>
      <SideButtons log={log} lastPress={lastPress} />
    </>
  );
}

export default memo(function VacantFace({ state, onBoarding }) {
  const { log } = state;
  return (
    <>
      {useLaunched() ? <AboveMainButton {...state} /> : <View style={layout.fill} />}
      <MainButton press={log ? 'passengerOn' : 'depart'} onPress={log ? onBoarding : depart} />
    </>
  );
});

const styles = StyleSheet.create({
  // Larger than its place, so that clipping leaves the cards' shadows alone.
  readings: {
    flex: 1,
    gap: spacing.sm,
    overflow: 'hidden',
    margin: -spacing.xs,
    padding: spacing.xs,
  },
});
