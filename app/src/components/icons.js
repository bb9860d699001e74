// The icon for each word of the trade.

export const METHOD_ICONS = {
  app: 'cellphone-marker',
  cruise: 'hail',
  stand: 'bus-stop-covered',
  venue_wait: 'office-building-marker',
  company: 'radio-handheld',
};

export const WEATHER_ICONS = {
  clear: 'weather-sunny',
  cloudy: 'weather-cloudy',
  rain: 'weather-pouring',
  snow: 'snowflake',
};

export const ALERT_ICONS = {
  rain: 'weather-pouring',
  rail: 'train',
  event: 'stadium',
  airport: 'airplane-landing',
};
