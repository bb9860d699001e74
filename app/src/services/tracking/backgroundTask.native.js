// Hands the phone's location updates to the tracker. The system can run this with no screen
// mounted, after a kill or a reboot, so it is defined as the app loads.

import * as TaskManager from 'expo-task-manager';
import { openStoredLogbook } from '../logbook/accountLogbook';
import { LOCATION_TASK, stopLocationFeed } from './locationFeed.native';
import { trackerFor } from './tracker';

TaskManager.defineTask(LOCATION_TASK, async ({ data }) => {
  const logbook = await openStoredLogbook();
  // iOS reports a lost signal as an error with no data.
  if (logbook) await trackerFor(logbook).receive(data?.locations ?? []);
  else await stopLocationFeed();
});
