import { object, string } from 'yup';
import { normalizeCode } from '../input';
import { createNameSchema, type Bounds } from '../validation';

export const GROUP_NAME_LENGTH_BOUNDS: Bounds = { min: 2, max: 30 };
export const JOIN_CODE_LENGTH = 8;
export const MAX_GROUP_MEMBER_COUNT = 2000;
export const MIN_RANKED_MEMBER_COUNT = 3;

export interface Group {
  id: string;
  name: string;
  joinCode: string;
  /** Null when the owner is another member who has no public name. */
  ownerUserId: string | null;
  memberCount: number;
  /** Set by staff to remove the name from rankings. */
  isNameHidden: boolean;
  /** Set by staff to remove the group from rankings and contests. */
  isExcludedFromRankings?: boolean;
}

export const groupNameSchema = object({ name: createNameSchema(GROUP_NAME_LENGTH_BOUNDS) });

/** For forms: a code of the wrong length is rejected before it counts against the rate limit. */
export const joinCodeFormSchema = object({
  joinCode: string()
    .transform(normalizeCode)
    .required('required')
    .length(JOIN_CODE_LENGTH, 'invalidLength'),
});
