// A heat grid of 500 m cells with its legend, and the same cells as a ranked list.

import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatYen } from '@andon/core/figures';
import { cellCentre } from '@andon/core/places/cells';
import ActionButton from '../../components/ActionButton';
import { layout } from '../../components/layout';
import AreaMap from '../../components/map/AreaMap';
import Panel from '../../components/Panel';
import { rankPins } from '../../components/Rank';
import RenameCellPopup from '../../components/RenameCellPopup';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { usePlaceNames } from '../../stores/placeNames';
import { radius } from '../../theme';
import RankedRow from './RankedRow';

const FIRST_ROWS = 5;
const MORE_ROWS = 15;
const FRAMED_ROWS = 10;
const MOST_CELLS = 1500;

// What a tab ranks by. The pool knows no gaps, so there the busiest cells stand in.
function measureOf(t, tab, source) {
  if (tab !== 'nextFare') {
    return {
      title: tab,
      field: 'yenPerHour',
      format: (yen) => t('insight.perHour', { yen: formatYen(yen) }),
    };
  }
  return source === 'own'
    ? {
        title: tab,
        field: 'medianGapMin',
        format: (min) => t('insight.minutes', { min: Math.round(min) }),
      }
    : { title: 'busiest', field: 'rides', format: (count) => t('common.rides', { count }) };
}

function Legend({ worst, best }) {
  return (
    <View style={layout.row}>
      <Caption>{worst}</Caption>
      <View style={styles.scale}>
        {useTheme().heat.map((backgroundColor) => (
          <View key={backgroundColor} style={[layout.fill, { backgroundColor }]} />
        ))}
      </View>
      <Caption>{best}</Caption>
    </View>
  );
}

const HeatMap = memo(function HeatMap({ result: { rows, heat } }) {
  const { t, language } = useTranslation();
  const focus = rows.slice(0, FRAMED_ROWS).map((row) => cellCentre(row.cell));
  return (
    <AreaMap
      focus={focus}
      pins={rankPins(rows)}
      cells={heat.slice(0, MOST_CELLS)}
      language={language}
      accessibilityLabel={t('insight.heatMap')}
      zoomLabels={{ in: t('insight.zoomIn'), out: t('insight.zoomOut') }}
      style={layout.fill}
    />
  );
});

export default function PlacesPanel({ tab, result }) {
  const { t } = useTranslation();
  const { source, rows, legend } = result;
  // The list answers first, and the map follows.
  const mapped = useDeferredValue(result, null);
  const { nameCell } = usePlaceNames();
  const [shown, setShown] = useState(FIRST_ROWS);
  const [renaming, setRenaming] = useState(null);
  const { title, field, format } = measureOf(t, tab, source);

  const detailsOf = (row) => [
    tab === 'waiting' && t(`common.methodsShort.${row.method}`),
    field !== 'rides' && t('common.rides', { count: row.rides }),
    row.meanFareYen > 0 && t('insight.meanFare', { fare: formatYen(row.meanFareYen) }),
    Number.isFinite(row.meanWaitMin) && t('insight.meanWait', { min: Math.round(row.meanWaitMin) }),
    row.thin && t('insight.thin'),
  ];

  return (
    <Panel title={t(`insight.titles.${title}`)}>
      <View style={styles.map}>{mapped && <HeatMap result={mapped} />}</View>
      <Legend worst={format(legend.worst)} best={format(legend.best)} />
      <View>
        {rows.slice(0, shown).map((row, n) => (
          <RankedRow
            key={n}
            number={n + 1}
            title={nameCell(row.cell)}
            details={detailsOf(row)}
            figure={format(row[field])}
            onPress={() => setRenaming(row.cell)}
          />
        ))}
      </View>
      {rows.length > shown && (
        <ActionButton mode="tonal" onPress={() => setShown(shown + MORE_ROWS)}>
          {t('insight.showMore')}
        </ActionButton>
      )}
      <Caption>{t(`insight.explained.${field}`)}</Caption>
      {renaming && <RenameCellPopup cell={renaming} onClose={() => setRenaming(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: 1.25,
    maxHeight: 420,
    width: '100%',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  scale: {
    flex: 1,
    height: 10,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
