// The pay estimate, with every term of its working: baseYen + ratedYen × ratePct.

import { beforeTax } from '../report/totals.js';

export function estimatePay(revenueYen, terms) {
  const basisYen = terms.payBeforeTax ? beforeTax(revenueYen) : revenueYen;
  const kind = terms.payThresholdKind;
  const shortYen = kind === 'none' ? 0 : Math.max(0, terms.payThresholdYen - basisYen);
  const baseYen = kind === 'base_plus' ? terms.payBaseYen : 0;
  const ratedYen = kind === 'base_plus' ? Math.max(0, basisYen - terms.payThresholdYen) : basisYen;
  const ratePct = kind === 'lower_rate' && shortYen > 0 ? terms.payLowerRatePct : terms.payRatePct;
  const payYen = baseYen + Math.round((ratedYen * ratePct) / 100);
  return { revenueYen, basisYen, shortYen, baseYen, ratedYen, ratePct, payYen };
}
