// The alert feed and the weather, as the operator published them and the driver corrected them.

import { useEffect, useReducer } from 'react';
import { currentAlerts, currentWeather, nextAlertChange } from '@andon/core/alerts/alertLine';
import { MINUTE_MS, SECOND_MS } from '@andon/core/calendar';
import { createAccountStore } from './accountStore';
import { edit } from './logbookStore';

const useFeed = createAccountStore({
  // Null until the feed has answered, or has had time to.
  confirmed: null,
  alerts: [],
  weather: null,
  driverWeather: null,
});

const reportsOf = ({ weather, driverWeather }) => [weather, driverWeather];

export const weatherAt = (now) => currentWeather(reportsOf(useFeed.getState()), now);

export async function loadDriverWeather(logbook) {
  useFeed.setState({ driverWeather: await logbook.read((reader) => reader.getLocal('weather')) });
}

export async function setWeather(weather) {
  const driverWeather = { weather, at: Date.now() };
  if (await edit((writer) => writer.setLocal('weather', driverWeather))) {
    useFeed.setState({ driverWeather });
  }
}

const distrustFeed = () => useFeed.setState({ confirmed: false });

export function expectFeed() {
  const timer = setTimeout(() => useFeed.getState().confirmed ?? distrustFeed(), 5 * SECOND_MS);
  return () => clearTimeout(timer);
}

export function followAlerts(cloud) {
  // An unconfirmed snapshot proves nothing, so it does not replace the last known weather.
  const unsubscribe = cloud.watchAlerts((feed) =>
    feed.confirmed ? useFeed.setState(feed) : distrustFeed(),
  );
  return () => {
    unsubscribe();
    distrustFeed();
  };
}

// What the line shows now. It changes by itself when an alert starts or expires.
export function useAlertLine() {
  const feed = useFeed();
  const [, wake] = useReducer((count) => count + 1, 0);
  const now = Date.now();

  useEffect(() => {
    const changeAt = nextAlertChange(feed.alerts, reportsOf(feed), now) ?? Infinity;
    // A phone's timers stand still while it sleeps, so none is trusted for long.
    const timer = setTimeout(wake, Math.min(changeAt - now, MINUTE_MS));
    return () => clearTimeout(timer);
  });

  return {
    available: feed.confirmed !== false,
    alerts: feed.confirmed ? currentAlerts(feed.alerts, now) : [],
    weather: currentWeather(reportsOf(feed), now),
  };
}
