// The dashboard with a passenger aboard: no guidance and no ads. `ride` is null while it is drawn
// ahead.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CrashGuard from '../../components/CrashGuard';
import { layout } from '../../components/layout';
import { passengerOff } from '../../stores/pressActions';
import { spacing } from '../../theme';
import MainButton from './MainButton';
import RideMeter from './RideMeter';
import UndoButton from './UndoButton';

export default memo(function OccupiedFace({ ride, lastPress }) {
  return (
    <>
      <View style={layout.fill}>
        <CrashGuard part>
          <RideMeter ride={ride} />
        </CrashGuard>
      </View>
      <View style={layout.columns}>
        <UndoButton lastPress={lastPress} />
        <View style={styles.clearOfMainButton} />
      </View>
      <MainButton press="passengerOff" onPress={passengerOff} />
    </>
  );
});

const styles = StyleSheet.create({
  clearOfMainButton: { flex: 2, marginLeft: spacing.sm },
});
