import type { AccountCallables } from './account';
import type { BenefitCallables } from './benefits';
import type { ContestCallables } from './contests';
import type { EventCallables } from './events';
import type { GroupCallables } from './groups';
import type { NoticeCallables } from './notices';
import type { PointsCallables } from './points';
import type { PublicNameCallables } from './publicNames';
import type { RankingCallables } from './rankings';
import type { TransferCallables } from './transfer';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The input and result types of every callable function, by function name. */
type Callables = AccountCallables &
  BenefitCallables &
  ContestCallables &
  EventCallables &
  GroupCallables &
  NoticeCallables &
  PointsCallables &
  PublicNameCallables &
  RankingCallables &
  TransferCallables;

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['input'];
export type CallableResult<Name extends CallableName> = Callables[Name]['result'];
