// What is stored where, and who can read it.

import Articles from './Articles';

const ICONS = {
  readers: 'shield-lock',
  stored: 'database',
  location: 'crosshairs-gps',
  pool: 'account-group',
  others: 'map',
  leaving: 'account-remove',
};

export default function PrivacyScreen() {
  return <Articles page="privacy" icons={ICONS} />;
}
