import type { AwardPointsInput, AwardPointsResult } from '../../../src/domain/api/points';
import { addDays, toDateKey, type DateKey } from '../../../src/domain/dates';
import { sumDeferredPoints } from '../../../src/domain/points/checkupClaims';
import type { PointEntry } from '../../../src/domain/points/pointEntry';
import { settleDays } from '../../../src/domain/points/settlement';
import { toUser, type UserDocument } from '../firestore/userDocument';
import { readOverview } from '../home/readOverview';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { confirmRedemption } from '../transfer/confirmRedemption';
import { readSettlementInput } from './readSettlementInput';
import { calculateRankedSteps } from './stepTotals';
import { writePointChanges } from './writePointChanges';

interface SettlementResult {
  user: UserDocument;
  settledDates: DateKey[];
  pointEntries: PointEntry[];
}

/** Returns the dates that the call must settle although the phone may not name them. */
function listImplicitDates(user: UserDocument, hasMissedChanges: boolean): DateKey[] {
  // The rules accept an upload dated tomorrow, which the previous call could not settle.
  const skippedDates = user.lastActiveDate === null ? [] : [addDays(user.lastActiveDate, 1)];
  return hasMissedChanges ? [...skippedDates, ...user.unconfirmedPointDates] : skippedDates;
}

function runSettlement(context: CallerContext, input: AwardPointsInput): Promise<SettlementResult> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);

  return firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    const { confirmedRevision = user.pointsRevision } = input;
    const isRevisionConfirmed = confirmedRevision === user.pointsRevision;
    const dates = [...input.dates, ...listImplicitDates(user, !isRevisionConfirmed), today];
    const { days, claims: assignedClaims } = await readSettlementInput(
      context,
      transaction,
      user,
      dates.filter((date) => date <= today),
    );
    const signUpDate = toDateKey(user.createdAt.toMillis());
    const { entries, claims } = settleDays(days, assignedClaims, { userId, today, signUpDate });

    const updatedUser = await writePointChanges(context, transaction, user, {
      storedEntries: days.flatMap((day) => day.entries),
      entries,
      isRevisionConfirmed,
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
