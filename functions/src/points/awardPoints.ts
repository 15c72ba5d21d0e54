import type { AwardPointsInput, AwardPointsResult } from '../../../src/domain/api/points';
import { addDays, listDates, toDateKey } from '../../../src/domain/dates';
import { getEntryDateRange } from '../../../src/domain/entryDates';
import { sumDeferredPoints } from '../../../src/domain/points/checkupClaims';
import { settleDays } from '../../../src/domain/points/settlement';
import { toUser, type UserDocument } from '../firestore/userDocument';
import { readOverview } from '../home/readOverview';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { readSettlementInput } from './readSettlementInput';
import { calculateRankedSteps } from './stepTotals';
import { writePointChanges } from './writePointChanges';

function settlePoints(
  context: CallerContext,
  input: AwardPointsInput,
): Promise<{ user: UserDocument } & Pick<AwardPointsResult, 'settledDates' | 'pointEntries'>> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);
  // Before a download, the previous installation may have stopped between an upload and its call.
  const isAfterDownload = input.confirmedRevision === null;
  const recentDates = isAfterDownload ? listDates(getEntryDateRange(today)) : [today];

  return firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    const { dates, confirmedRevision = user.pointsRevision } = input;
    if (confirmedRevision === user.pointsRevision) user.unconfirmedPointDates = [];
    // The rules accept an upload dated tomorrow, which the previous call could not settle.
    const skippedDate = addDays(user.lastActiveDate ?? today, 1);
    const { days, assignedClaims } = await readSettlementInput(context, transaction, user, {
      dates: [...dates, ...recentDates, ...user.unconfirmedPointDates, skippedDate],
      includesAllCheckups: isAfterDownload,
    });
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

/** Every sync ends with this call, so its reply also carries the user and Home's overview. */
export async function handleAwardPoints(
  context: CallerContext,
  input: AwardPointsInput,
): Promise<AwardPointsResult> {
  const { user, ...settlement } = await settlePoints(context, input);
  const { checkupClaims, claimsVersion, ...userFields } = toUser(user);
  return {
    ...userFields,
    ...(claimsVersion !== input.knownClaimsVersion && { checkupClaims, claimsVersion }),
    ...settlement,
    pointsRevision: user.pointsRevision,
    serverTime: context.now,
    overview: await readOverview({ ...context, user }),
  };
}
