// Where waiting and cruising pay, which hours pay, and where the next fare comes quickly.

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { analyse } from '@andon/core/insight/analysis';
import AdSlot from '../../components/AdSlot';
import { Chip } from '../../components/Choices';
import { layout } from '../../components/layout';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Placard, { Unanswered } from '../../components/Placard';
import { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import { useLegs, useRecentSince } from '../../stores/legsStore';
import { usePool } from '../../stores/poolStore';
import { useDutyState, useToday } from '../../stores/shiftStore';
import { spacing } from '../../theme';
import FilterPanel from './FilterPanel';
import { filterOf, NO_CHOICES } from './filters';
import HourlyPanel from './HourlyPanel';
import PlacesPanel from './PlacesPanel';

const TABS = ['waiting', 'cruising', 'hourly', 'nextFare'];

function Findings({ tab, legs, filter }) {
  const { t } = useTranslation();
  const { pool } = usePool();
  const result = useMemo(() => analyse({ tab, legs, pool, filter }), [tab, legs, pool, filter]);
  const pooled = result.source === 'pooled';

  if (result.rides === 0 || result.rows.length === 0) {
    const why = pooled ? 'noPool' : tab === 'nextFare' ? 'noSpots' : 'noMatch';
    return (
      <Placard icon="map-search" title={t('insight.nothingYet')} detail={t(`insight.${why}`)} />
    );
  }
  return (
    <>
      {pooled && <Notice icon="account-group">{t('insight.pooledOnly')}</Notice>}
      {tab === 'hourly' ? (
        <HourlyPanel result={result} />
      ) : (
        <PlacesPanel key={tab} tab={tab} result={result} />
      )}
    </>
  );
}

export default function AnalysisScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const [choices, setChoices] = useState(NO_CHOICES);
  const today = useToday().date;
  const filter = useMemo(() => filterOf(choices, today), [choices, today]);
  // Never less than the recent year, which says whether the driver has enough rides of their own.
  const recent = useRecentSince();
  const query = useLegs(filter.fromDate > recent ? recent : filter.fromDate);
  const tabStyle = [styles.tab, useLargeText() && styles.halfTab];

  if (useDutyState() === 'occupied') {
    return (
      <Placard
        icon="seat-passenger"
        title={t('insight.occupied')}
        detail={t('insight.occupiedDetail')}
      />
    );
  }
  return (
    <Page wide>
      <View role="tablist" style={[layout.wrap, styles.tabs]}>
        {TABS.map((name) => (
          <Chip
            key={name}
            role="tab"
            variant="labelMedium"
            chosen={name === tab}
            onPress={() => setTab(name)}
            style={tabStyle}
          >
            {t(`insight.tabs.${name}`)}
          </Chip>
        ))}
      </View>
      <FilterPanel choices={choices} filter={filter} today={today} onChange={setChoices} />
      {query.data ? (
        <Findings tab={tab} legs={query.data} filter={filter} />
      ) : (
        <Unanswered query={query} />
      )}
      <AdSlot placement="analysis" />
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.xs, alignItems: 'stretch' },
  tab: { flexGrow: 1, flexBasis: '20%', paddingHorizontal: spacing.xs },
  halfTab: { flexBasis: '45%' },
});
