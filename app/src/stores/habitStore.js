// How the driver's last ride of the same method was paid. It is read while the passenger is
// aboard, so that the Fare sheet opens with it.

import { readHabit } from '../services/logbook/habit';
import { createAccountStore } from './accountStore';
import { rideToPay, useShift } from './shiftStore';

const NO_HABIT = { payment: 'cash', pickupFeeYen: 0 };

const useFound = createAccountStore({ rideId: null, habit: null });

// Null until it has been read.
export const useHabit = (ride) =>
  useFound(({ rideId, habit }) => (rideId === ride?.id ? habit : null));

export function followHabit(logbook) {
  let askedFor = null;
  async function follow(state) {
    const ride = rideToPay(state);
    if (!ride || ride.id === askedFor) return;
    askedFor = ride.id;
    const habit = await logbook.read((reader) => readHabit(reader, ride.method)).catch(() => null);
    useFound.setState({ rideId: ride.id, habit: habit ?? NO_HABIT });
  }
  follow(useShift.getState());
  return useShift.subscribe(follow);
}
