// The app bar over one of two faces. Neither scrolls, and the main button keeps its place in both.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openRide } from '@andon/core/shift/shiftLog';
import { layout } from '../../components/layout';
import { useLagging } from '../../stores/afterPaint';
import { useLaunched } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import DashboardBar from './DashboardBar';
import DashboardNotice from './DashboardNotice';
import Layer from './Layer';
import OccupiedFace from './OccupiedFace';
import VacantFace from './VacantFace';

const rideOf = ({ log }) => log && openRide(log);

// `state` is the shift store's. The face that is out of sight follows it a moment later.
export default memo(function Dashboard({ state, covered, onBoarding }) {
  const { bottom } = useSafeAreaInsets();
  const earlier = useLagging(state, null);
  const occupied = rideOf(state) !== null;
  const [vacant, aboard] = occupied ? [earlier, state] : [state, earlier];

  return (
    <>
      <View inert={covered} style={layout.stack}>
        <DashboardBar />
        {useLaunched() && <DashboardNotice style={column} />}
      </View>
      <View style={[column, styles.faces, { marginBottom: bottom }]}>
        <View style={layout.fill}>
          <Layer shown={!occupied} inert={covered || occupied} style={layout.stack}>
            {vacant && <VacantFace state={vacant} onBoarding={onBoarding} />}
          </Layer>
          <Layer shown={occupied} style={layout.stack}>
            {aboard?.log && <OccupiedFace ride={rideOf(aboard)} lastPress={aboard.lastPress} />}
          </Layer>
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.md },
  faces: { flex: 1, paddingVertical: spacing.sm },
});

const column = [layout.wide, styles.margins];
