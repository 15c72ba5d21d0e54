import type { AwardPointsInput, AwardPointsResult } from '../../../src/domain/api/points';
import { toUser } from '../firestore/userDocument';
import { readOverview } from '../home/readOverview';
import type { CallerContext } from '../runtime/serverContext';
import { settlePoints } from './settlePoints';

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
