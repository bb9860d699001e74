// Today's revenue against the driver's goal.

export const goalProgress = (goalYen, revenueYen) => ({
  remainingYen: Math.max(0, goalYen - revenueYen),
  share: goalYen > 0 ? Math.min(1, revenueYen / goalYen) : 1,
});
