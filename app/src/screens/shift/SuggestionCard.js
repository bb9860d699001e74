// The three best places to find the next fare. The card takes the space that is left: when that
// is short it drops the reasons, then the map.

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatKm, formatYen } from '@andon/core/figures';
import IconCircle from '../../components/IconCircle';
import { layout } from '../../components/layout';
import AreaMap from '../../components/map/AreaMap';
import { Loading } from '../../components/Placard';
import Rank, { rankPins } from '../../components/Rank';
import Tag from '../../components/Tag';
import Text, { Caption } from '../../components/Text';
import useTextScale, { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import { usePlaceNames } from '../../stores/placeNames';
import { useSuggestions } from '../../stores/suggestionStore';
import { radius, spacing } from '../../theme';

// Heights at the usual text size.
const TITLE = 22;
const ROW = 29;
const REASON = 20;
const SMALLEST_MAP = 90;
const SPINNER = 100;

function Suggestion({ suggestion, number, withReason, withSource }) {
  const { t } = useTranslation();
  const { cell, source, distanceM, method, why } = suggestion;
  const reason = t(`insight.why.${why.match}`, {
    count: why.rides,
    fare: formatYen(why.meanFareYen),
  });
  return (
    <View role="listitem" style={[layout.row, styles.suggestion]}>
      <Rank number={number} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="titleMedium" numberOfLines={1} style={layout.fill}>
            {usePlaceNames().nameCell(cell)}
          </Text>
          {withSource && <Tag>{t(`insight.sources.${source}`)}</Tag>}
          {distanceM !== null && (
            <Text variant="titleSmall" figures>
              {formatKm(distanceM)}
            </Text>
          )}
        </View>
        {withReason && (
          <Caption numberOfLines={1}>
            {method ? `${t(`common.methodsShort.${method}`)} · ${reason}` : reason}
          </Caption>
        )}
      </View>
    </View>
  );
}

function SuggestionMap({ suggestions, position }) {
  const { t, language } = useTranslation();
  const ranks = rankPins(suggestions);
  return (
    <AreaMap
      pins={position ? [{ ...position, kind: 'car' }, ...ranks] : ranks}
      language={language}
      accessibilityLabel={t('insight.suggestionMap')}
      style={styles.map}
    />
  );
}

const Contents = memo(function Contents({ suggestions, position, height }) {
  const { t } = useTranslation();
  const scale = useTextScale();
  const largeText = useLargeText();
  const room = height - 2 * spacing.sm;
  const besideRows = room - suggestions.length * ROW * scale;
  const forMap = besideRows - TITLE * scale;

  if (suggestions.length === 0) {
    return (
      <View style={styles.empty}>
        {room > 130 * scale && <IconCircle name="map-search" size={48} />}
        {room > 24 * scale && <Text variant="titleSmall">{t('insight.noSuggestions')}</Text>}
        {room > 70 * scale ** 2 && (
          <Caption style={layout.centredText}>{t('insight.noSuggestionsDetail')}</Caption>
        )}
      </View>
    );
  }
  return (
    <>
      {forMap >= 0 && (
        <Text variant="labelLarge" tone="onSurfaceVariant">
          {t('insight.suggestions')}
        </Text>
      )}
      {forMap >= SMALLEST_MAP && <SuggestionMap suggestions={suggestions} position={position} />}
      <View role="list" style={forMap < SMALLEST_MAP && styles.spread}>
        {suggestions.slice(0, Math.floor(room / (ROW * scale))).map((suggestion, n) => (
          <Suggestion
            key={suggestion.cell}
            suggestion={suggestion}
            number={n + 1}
            withSource={!largeText}
            withReason={forMap - suggestions.length * REASON * scale >= SMALLEST_MAP}
          />
        ))}
      </View>
    </>
  );
});

export default memo(function SuggestionCard() {
  const { t } = useTranslation();
  const { card } = useTheme();
  const advice = useSuggestions();
  const [height, setHeight] = useState(0);
  const fits = height >= ROW * useTextScale() + 2 * spacing.sm;
  // Behind another screen it has no width either, and keeps its contents.
  const measure = ({ nativeEvent: { layout: box } }) => box.width > 0 && setHeight(box.height);
  return (
    <View style={layout.fill} onLayout={measure}>
      {fits && (
        <View
          role="region"
          aria-label={t('insight.suggestions')}
          style={[card, StyleSheet.absoluteFill, styles.card]}
        >
          {advice ? <Contents {...advice} height={height} /> : height > SPINNER && <Loading />}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  map: { flex: 1, marginVertical: spacing.xs, borderRadius: radius.control, overflow: 'hidden' },
  spread: { flex: 1, justifyContent: 'space-evenly' },
  suggestion: { paddingVertical: 1.5 },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
