// A ride's pickup and drop-off: on the map where they were recorded, and as the driver names them.

import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { cellOf } from '@andon/core/places/cells';
import { dropOffSpot, pickupSpot } from '@andon/core/report/rows';
import CrashGuard from '../../components/CrashGuard';
import { TextEntry } from '../../components/form/inputs';
import IconTap from '../../components/IconTap';
import AreaMap from '../../components/map/AreaMap';
import Panel from '../../components/Panel';
import RenameCellPopup from '../../components/RenameCellPopup';
import { useTranslation } from '../../i18n';
import { usePlaceNames } from '../../stores/placeNames';
import { radius } from '../../theme';

const STOPS = [
  { field: 'onPlace', kind: 'pickup', spotOf: pickupSpot },
  { field: 'offPlace', kind: 'dropoff', spotOf: dropOffSpot },
];

export default function RidePlaces({ ride }) {
  const { t, language } = useTranslation();
  const { nameSpot } = usePlaceNames();
  const [renaming, setRenaming] = useState(null);
  const pins = useMemo(
    () =>
      STOPS.flatMap(({ kind, spotOf }) => {
        const { position } = spotOf(ride);
        return position ? [{ ...position, kind, text: t(`report.pins.${kind}`) }] : [];
      }),
    [ride, t],
  );

  return (
    <Panel>
      {pins.length > 0 && (
        <CrashGuard part>
          <AreaMap
            pins={pins}
            language={language}
            accessibilityLabel={t('report.rideMap')}
            style={styles.map}
          />
        </CrashGuard>
      )}
      {STOPS.map(({ field, spotOf }) => {
        const { position } = spotOf(ride);
        const cell = position && cellOf(position);
        return (
          <TextEntry
            key={field}
            name={field}
            label={t(`report.${field}`)}
            placeholder={nameSpot({ position, written: '' })}
            button={
              cell && (
                <IconTap
                  icon="tag-edit-outline"
                  label={t('common.renamePlace')}
                  onPress={() => setRenaming(cell)}
                />
              )
            }
          />
        );
      })}
      {renaming && <RenameCellPopup cell={renaming} onClose={() => setRenaming(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.control, overflow: 'hidden' },
});
