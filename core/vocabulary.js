// The fixed lists and limits that records, forms and the server share.

export const REGIONS = ['wards_mm', 'tama'];
export const METHODS = ['app', 'cruise', 'stand', 'venue_wait', 'company'];
export const PAYMENTS = ['cash', 'card', 'qr', 'ticket', 'app'];
export const WEATHERS = ['clear', 'cloudy', 'rain', 'snow'];
export const THEMES = ['system', 'light', 'dark'];
export const LANGUAGES = ['system', 'ja', 'en'];
export const WORK_PATTERNS = ['alternate', 'daily'];
export const PAY_THRESHOLD_KINDS = ['none', 'lower_rate', 'base_plus'];
export const NIGHT_RULES = ['fare', 'distance'];

export const TAX_PCT = 10;

export const MAX_FARE_YEN = 200_000;
export const MAX_DAY_YEN = 2_000_000;
export const MAX_MONTH_YEN = 10_000_000;
export const MAX_DISTANCE_M = 10_000_000;
export const MAX_PASSENGERS = 20;
export const MAX_RIDES_IN_DAY = 500;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

export const isDispatched = (method) => method === 'app' || method === 'company';
