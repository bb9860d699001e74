// Yen as horizontal bars, which leave room for every label and value on a narrow phone.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Rect } from 'react-native-svg';
import { formatYen } from '@andon/core/figures';
import { layout } from './layout';
import Text, { Caption } from './Text';
import useTextScale from './useTextScale';

const ROW_HEIGHT = 28;
const BAR_SHARE = 0.64;

// The axis ends on a round figure.
function axisEnd(largest) {
  const unit = 10 ** Math.floor(Math.log10(Math.max(1000, largest)));
  return Math.max(1, Math.ceil(largest / unit)) * unit;
}

// Each bar is { label, yen, highlighted }, with yen null where there is no data.
export default function BarChart({ bars, title, unit }) {
  const { colors } = useTheme();
  const lineHeight = ROW_HEIGHT * useTheme().textScale;
  const rowHeight = ROW_HEIGHT * useTextScale();
  const height = bars.length * rowHeight;
  const end = axisEnd(Math.max(...bars.map((bar) => bar.yen)));
  const labels = bars.map((bar) => bar.label);
  const values = bars.map((bar) => (bar.yen === null ? '–' : formatYen(bar.yen)));
  const spoken = labels.map((label, n) => `${label} ${values[n]}`).join(', ');

  return (
    <View accessible role="img" aria-label={`${title}: ${spoken}`}>
      <View style={layout.columns}>
        <Caption style={[styles.column, { lineHeight }]}>{labels.join('\n')}</Caption>
        <View style={layout.fill}>
          <Svg width="100%" height={height}>
            {['50%', '99.8%'].map((x) => (
              <Line key={x} x1={x} x2={x} y2={height} stroke={colors.outlineVariant} />
            ))}
            {bars.map(({ label, yen, highlighted }, n) => (
              <Rect
                key={label}
                y={(n + (1 - BAR_SHARE) / 2) * rowHeight}
                width={`${(100 * yen) / end}%`}
                height={BAR_SHARE * rowHeight}
                rx={3}
                fill={highlighted ? colors.lamp : colors.chart}
              />
            ))}
            <Line x1={0.5} x2={0.5} y2={height} stroke={colors.outline} />
            <Line x2="100%" y1={height - 0.5} y2={height - 0.5} stroke={colors.outline} />
          </Svg>
          <View style={styles.axis}>
            <Caption>0</Caption>
            <Caption>{formatYen(end)}</Caption>
          </View>
        </View>
        <Text variant="labelLarge" figures style={[styles.column, { lineHeight }]}>
          {values.join('\n')}
        </Text>
      </View>
      <Caption style={layout.centredText}>{unit}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { textAlign: 'right', flexShrink: 0 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
