import type { DateKey } from '../dates';
import { sumPoints, type CheckupClaim, type CheckupClaims, type PointEntry } from './pointEntry';
import { DEFERRED_DAILY_LIMIT } from './pointValues';

/** One claim's share of one day. */
interface CheckupPayment {
  key: string;
  claim: CheckupClaim;
  /** The claim's points that no other day has paid. */
  payablePoints: number;
  points: number;
}

interface PaymentDay {
  date: DateKey;
  isToday: boolean;
  storedEntries: PointEntry[];
  /** What steps and daily awards leave under the cap. */
  pointLimit: number;
}

export interface CheckupPayments {
  payments: { refId: string; points: number }[];
  claims: CheckupClaims;
}

/** Returns the stored payments, oldest claim first, reduced to fit `pointLimit`. */
function listStoredPayments(claims: CheckupClaims, day: PaymentDay): CheckupPayment[] {
  const sortedClaims = Object.entries(claims).sort(
    ([firstKey, first], [secondKey, second]) =>
      first.awardedOn.localeCompare(second.awardedOn) || firstKey.localeCompare(secondKey),
  );
  const payments: CheckupPayment[] = [];
  for (const [key, claim] of sortedClaims) {
    const storedPoints = sumPoints(day.storedEntries.filter(({ refId }) => refId === claim.refId));
    const points = Math.min(storedPoints, day.pointLimit - sumPoints(payments));
    payments.push({ key, claim, payablePoints: claim.remainingPoints + storedPoints, points });
  }
  return payments;
}

function increasePayments(payments: CheckupPayment[], { date, pointLimit }: PaymentDay): void {
  const deferredPayments = payments.filter(({ claim }) => claim.awardedOn !== date);
  for (const payment of payments) {
    const remainingDeferredLimit = deferredPayments.includes(payment)
      ? DEFERRED_DAILY_LIMIT - sumPoints(deferredPayments)
      : Infinity;
    const remainingCapPoints = Math.min(pointLimit - sumPoints(payments), remainingDeferredLimit);
    payment.points = Math.min(payment.payablePoints, payment.points + remainingCapPoints);
  }
}

/** Returns one day's check-up points and the claims after them. Only today's points can increase. */
export function calculateCheckupPayments(claims: CheckupClaims, day: PaymentDay): CheckupPayments {
  const payments = listStoredPayments(claims, day);
  if (day.isToday) increasePayments(payments, day);

  return {
    payments: payments
      .filter(({ points }) => points > 0)
      .map(({ claim, points }) => ({ refId: claim.refId, points })),
    claims: Object.fromEntries(
      payments.map(({ key, claim, payablePoints, points }) => [
        key,
        { ...claim, remainingPoints: payablePoints - points },
      ]),
    ),
  };
}
