// Where waiting and cruising pay, which hours pay, and where the next fare comes quickly.

import { useMemo, useState } from 'react';
import { analyse } from '@andon/core/insight/analysis';
import AdSlot from '../../components/AdSlot';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Placard, { Unanswered } from '../../components/Placard';
import { useTranslation } from '../../i18n';
import { useLegs, useRecentSince } from '../../stores/legsStore';
import { usePool } from '../../stores/poolStore';
import { useDutyState, useToday } from '../../stores/shiftStore';
import FilterPanel from './FilterPanel';
import { filterOf, NO_CHOICES } from './filters';
import HourlyPanel from './HourlyPanel';
import PlacesPanel from './PlacesPanel';
import Tabs, { TABS } from './Tabs';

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
      <Tabs tab={tab} onChange={setTab} />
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
