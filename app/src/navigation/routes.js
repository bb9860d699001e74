// Every screen, with its URL. Only Home is in the start-up code; the rest load behind it.

import HomeScreen from '../screens/shift/HomeScreen';
import { later } from './later';
import ScreenFrame from './ScreenFrame';

function route(name, path, { Screen = later(`${name}Screen`), menuIcon, ownBar } = {}) {
  const Framed = (props) => <ScreenFrame {...{ name, Screen, menuIcon, ownBar }} {...props} />;
  return { name, path, menuIcon, Framed };
}

const OPEN_TO_ALL = [
  route('Privacy', 'privacy'),
  route('Credits', 'credits'),
  route('DeleteAccount', 'delete-account'),
];

// The first route of a stage is where it starts. `menuIcon` puts a route in the side menu.
export const STAGES = {
  signedOut: [route('SignIn', 'sign-in'), route('SignUp', 'sign-up'), ...OPEN_TO_ALL],
  fetching: [route('Fetching', 'fetching')],
  setup: [route('Setup', 'setup')],
  working: [
    route('Home', '', { Screen: HomeScreen, menuIcon: 'taxi', ownBar: true }),
    route('History', 'history', { menuIcon: 'book-open-variant' }),
    route('Analysis', 'analysis', { menuIcon: 'map-search' }),
    route('Progress', 'progress', { menuIcon: 'chart-bar' }),
    route('Settings', 'settings', { menuIcon: 'cog' }),
    route('Report', 'reports/:reportId'),
    route('Ride', 'reports/:reportId/ride'),
    route('Break', 'reports/:reportId/break'),
    route('Shift', 'reports/:reportId/shift'),
    route('PastShift', 'history/add'),
    route('Pay', 'settings/pay'),
    route('Driver', 'settings/driver'),
    route('FareTable', 'settings/fares/:region'),
    route('Exchange', 'settings/import-export'),
    route('RenewSession', 'sign-in-again'),
    ...OPEN_TO_ALL,
  ],
};
