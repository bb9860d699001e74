// One row of the daily report: a ride, a break, Depart, Return or a day's total.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { clockOf, dateOf } from '@andon/core/calendar';
import { formatKm, formatYen, joinDetails } from '@andon/core/figures';
import { paymentText } from '@andon/core/report/lines';
import {
  breakSpot,
  departSpot,
  dropOffSpot,
  pickupSpot,
  returnSpot,
} from '@andon/core/report/rows';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import Tag from '../../components/Tag';
import Tap from '../../components/Tap';
import Text, { Caption } from '../../components/Text';
import { formatDate, useTranslation } from '../../i18n';
import { usePlaceNames } from '../../stores/placeNames';
import { spacing } from '../../theme';

function Stop({ at, spot }) {
  const { t } = useTranslation();
  const place = usePlaceNames().nameSpot(spot);
  return (
    <View style={layout.columns}>
      <Text variant="titleSmall" figures>
        {at === null ? '--:--' : clockOf(at)}
      </Text>
      <Text tone={place ? 'onSurface' : 'onSurfaceVariant'} style={layout.fill}>
        {place || t(at === null ? 'shift.states.occupied' : 'report.noPlace')}
      </Text>
    </View>
  );
}

function RideRow({ ride, number, onPress }) {
  const { t } = useTranslation();
  const extra = (field) => ride[field] > 0 && `${t(`fare.${field}`)} ${formatYen(ride[field])}`;
  return (
    <Tap disabled={ride.offAt === null} onPress={onPress} style={[useTheme().card, styles.ride]}>
      <View style={layout.row}>
        <Tag tint="info">{number}</Tag>
        <Caption style={layout.fill}>
          {joinDetails([
            ride.method && t(`common.methods.${ride.method}`),
            ride.distanceM > 0 && formatKm(ride.distanceM),
            paymentText(ride, t),
          ])}
        </Caption>
        <Text variant="titleLarge" figures>
          {formatYen(ride.fareYen)}
        </Text>
      </View>
      <Stop at={ride.onAt} spot={pickupSpot(ride)} />
      <Stop at={ride.offAt} spot={dropOffSpot(ride)} />
      <View style={layout.wrap}>
        {ride.needsReview && (
          <Tag tint="warning" icon="flag">
            {t('report.flagged')}
          </Tag>
        )}
        {[
          ...['pickupFeeYen', 'tollYen', 'ownTollYen'].map(extra),
          ride.passengers > 1 && t('report.passengerCount', { count: ride.passengers }),
        ].map((text) => text && <Tag key={text}>{text}</Tag>)}
        {ride.note ? <Caption style={layout.shrink}>{ride.note}</Caption> : null}
      </View>
    </Tap>
  );
}

const EventRow = ({ icon, title, detail, figure, onPress }) => (
  <Tap onPress={onPress} style={[layout.row, styles.event]}>
    <Glyph name={icon} tone="primary" />
    <View style={layout.fill}>
      <Text variant="titleSmall">{title}</Text>
      {detail ? <Caption>{detail}</Caption> : null}
    </View>
    <Text variant="titleMedium" figures>
      {figure}
    </Text>
  </Tap>
);

export default memo(function ReportRow({ row: { kind, ride, number, rest, shift }, open }) {
  const { t } = useTranslation();
  const { nameSpot } = usePlaceNames();
  if (ride)
    return (
      <RideRow ride={ride} number={number} onPress={() => open('Ride', { rideId: ride.id })} />
    );

  const atDepot = (icon, press, at, spot) => ({
    icon,
    title: t(`shift.presses.${press}`),
    detail: joinDetails([formatDate(dateOf(at)), nameSpot(spot)]),
    figure: clockOf(at),
  });
  const describe = {
    depart: () => atDepot('garage-open-variant', 'depart', shift.departAt, departSpot(shift)),
    return: () => atDepot('garage-variant', 'returnToDepot', shift.returnAt, returnSpot(shift)),
    lump: () => ({
      icon: 'sigma',
      title: t('report.dayTotal'),
      detail: shift.lumpRides > 0 && t('common.rides', { count: shift.lumpRides }),
      figure: formatYen(shift.lumpRevenueYen),
    }),
    break: () => ({
      icon: 'coffee',
      title: t('report.break'),
      detail: nameSpot(breakSpot(rest)),
      figure: `${clockOf(rest.startAt)}–${rest.endAt === null ? '' : clockOf(rest.endAt)}`,
    }),
  }[kind];
  const onPress = () =>
    rest ? open('Break', { breakId: rest.id }) : open('Shift', { shiftId: shift.id });
  return <EventRow {...describe()} onPress={onPress} />;
});

const styles = StyleSheet.create({
  ride: { padding: spacing.md, paddingBottom: spacing.sm, gap: spacing.xs },
  event: { paddingHorizontal: spacing.md },
});
