import type { User } from '../account/user';
import type { RankingScope, RankPosition } from './ranking';

/** Returns null for the group scope when the user has no group. */
export function getOwnTargetId(
  user: Pick<User, 'id' | 'groupId' | 'municipalityId'>,
  scope: RankingScope,
): string | null {
  return { individual: user.id, group: user.groupId, municipality: user.municipalityId }[scope];
}

/** Returns null when `rank / rowCount` exceeds 0.5. */
export function calculateTopPercent({ rank, rowCount }: RankPosition): number | null {
  const percent = Math.ceil((rank * 100) / rowCount);
  return percent <= 50 ? percent : null;
}
