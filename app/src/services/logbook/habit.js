// The payment and pickup fee of the driver's last confirmed ride of a method.

// How far back to look, so that the cost does not grow with years.
const HABIT_RIDES = 1000;

export async function readHabit(reader, method) {
  const [ride] = await reader.select(
    `WHERE rowid IN (
       SELECT rowid FROM records WHERE collection = 'rides' AND at IS NOT NULL
       ORDER BY at DESC LIMIT ${HABIT_RIDES})
     AND body ->> 'method' = ? AND body ->> 'payment' IS NOT NULL ORDER BY at DESC LIMIT 1`,
    method,
  );
  return ride ? { payment: ride.payment, pickupFeeYen: ride.pickupFeeYen } : null;
}
