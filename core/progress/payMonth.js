// A pay month ends on the company's closing day, or on the month's last day if that comes first.

import { firstOfMonth, lastOfMonth, plusDays, plusMonths } from '../calendar.js';

function closingDate(month, closingDay) {
  const [wanted, last] = [plusDays(month, closingDay - 1), lastOfMonth(month)];
  return wanted < last ? wanted : last;
}

// The pay month that holds `date`, or the one `monthsBack` before it. Both ends are included.
export function payMonth(date, closingDay, monthsBack = 0) {
  const closed = date > closingDate(firstOfMonth(date), closingDay);
  const month = plusMonths(firstOfMonth(date), (closed ? 1 : 0) - monthsBack);
  return {
    from: plusDays(closingDate(plusMonths(month, -1), closingDay), 1),
    to: closingDate(month, closingDay),
  };
}
