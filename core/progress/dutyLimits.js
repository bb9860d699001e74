// The working limits for each pattern of shifts.

export const DUTY_LIMITS = {
  alternate: {
    shiftHours: 22,
    longestShiftHours: 22,
    monthHours: 262,
    restHours: 22,
    shiftKm: 365,
  },
  daily: { shiftHours: 13, longestShiftHours: 15, monthHours: 288, restHours: 9, shiftKm: 270 },
};
