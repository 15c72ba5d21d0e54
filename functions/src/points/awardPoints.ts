import type { AwardPointsInput, AwardPointsResult } from '../../../src/domain/api/points';
import { addDays, toDateKey } from '../../../src/domain/dates';
import { sumDeferredPoints } from '../../../src/domain/points/checkupClaims';
import { settleDays } from '../../../src/domain/points/settlement';
import { toUser, type UserDocument } from '../firestore/userDocument';
import { readOverview } from '../home/readOverview';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { confirmRedemption } from '../transfer/confirmRedemption';
import { readSettlementInput } from './readSettlementInput';
import { calculateRankedSteps } from './stepTotals';
import { writePointChanges } from './writePointChanges';

interface SettlementResult extends Pick<AwardPointsResult, 'settledDates' | 'pointEntries'> {
  user: UserDocument;
}

/** Empties `unconfirmedPointDates` when the phone has stored every change up to `pointsRevision`. */
function applyConfirmedRevision(user: UserDocument, revision = user.pointsRevision): UserDocument {
  return revision === user.pointsRevision ? { ...user, unconfirmedPointDates: [] } : user;
}

function runSettlement(context: CallerContext, input: AwardPointsInput): Promise<SettlementResult> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);

  return firestore.runTransaction(async (transaction) => {
    const storedUser = await readCurrentUser(context, transaction);
    const user = applyConfirmedRevision(storedUser, input.confirmedRevision);
    // The rules accept an upload dated tomorrow, which the previous call could not settle.
    const skippedDate = addDays(user.lastActiveDate ?? today, 1);
    const dates = [...input.dates, ...user.unconfirmedPointDates, skippedDate, today];
    const dueDates = dates.filter((date) => date <= today);
    const { days, claims: assignedClaims } = await readSettlementInput(
      context,
      transaction,
      user,
      dueDates,
    );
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

export async function handleAwardPoints(
  context: CallerContext,
  input: AwardPointsInput,
): Promise<AwardPointsResult> {
  const { user, ...settlement } = await runSettlement(context, input);
  const confirmedUser = await confirmRedemption(context, user);
  const { checkupClaims, claimsVersion, ...userFields } = toUser(confirmedUser);
  return {
    ...userFields,
    ...(claimsVersion !== input.knownClaimsVersion && { checkupClaims, claimsVersion }),
    ...settlement,
    pointsRevision: user.pointsRevision,
    serverTime: context.now,
    overview: await readOverview({ ...context, user }),
  };
}
