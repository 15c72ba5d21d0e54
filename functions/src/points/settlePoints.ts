import type { AwardPointsInput } from '../../../src/domain/api/points';
import { addDays, toDateKey, type DateKey } from '../../../src/domain/dates';
import { sumDeferredPoints } from '../../../src/domain/points/checkupClaims';
import type { PointEntry } from '../../../src/domain/points/pointEntry';
import { settleDays } from '../../../src/domain/points/settlement';
import type { UserDocument } from '../firestore/userDocument';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { readSettlementInput } from './readSettlementInput';
import { calculateRankedSteps } from './stepTotals';
import { writePointChanges } from './writePointChanges';

/** Empties `unconfirmedPointDates` when the phone has stored every change up to `pointsRevision`. */
function applyConfirmedRevision(user: UserDocument, revision = user.pointsRevision): UserDocument {
  return revision === user.pointsRevision ? { ...user, unconfirmedPointDates: [] } : user;
}

export function settlePoints(
  context: CallerContext,
  input: AwardPointsInput,
): Promise<{ user: UserDocument; settledDates: DateKey[]; pointEntries: PointEntry[] }> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);

  return firestore.runTransaction(async (transaction) => {
    const storedUser = await readCurrentUser(context, transaction);
    const user = applyConfirmedRevision(storedUser, input.confirmedRevision);
    // The rules accept an upload dated tomorrow, which the previous call could not settle.
    const skippedDate = addDays(user.lastActiveDate ?? today, 1);
    const dates = [...input.dates, ...user.unconfirmedPointDates, skippedDate, today];
    const { days, assignedClaims } = await readSettlementInput(context, transaction, user, dates);
    const signUpDate = toDateKey(user.createdAt.toMillis());
    const { entries, claims } = settleDays(days, assignedClaims, { userId, today, signUpDate });

    const updatedUser = await writePointChanges(context, transaction, user, {
      storedEntries: days.flatMap((day) => day.entries),
      entries,
      userFields: {
        deferredPoints: sumDeferredPoints(claims),
        checkupClaims: claims,
        ...calculateRankedSteps(user, days, today),
        lastActiveDate: today,
        courseStartMunicipalityId: user.courseStartMunicipalityId ?? user.municipalityId,
      },
    });
    return { user: updatedUser, settledDates: days.map(({ date }) => date), pointEntries: entries };
  });
}
