import type { AccountCallables } from './account';
import type { BenefitCallables } from './benefits';
import type { EventCallables } from './events';
import type { GroupCallables } from './groups';
import type { NoticeCallables } from './notices';
import type { PointsCallables } from './points';
import type { PublicNameCallables } from './publicNames';
import type { TransferCallables } from './transfer';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The input and result types of every callable function, by function name. */
type Callables = AccountCallables &
  BenefitCallables &
  EventCallables &
  GroupCallables &
  NoticeCallables &
  PointsCallables &
  PublicNameCallables &
  TransferCallables;

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['input'];
export type CallableResult<Name extends CallableName> = Callables[Name]['result'];
