import type { AccountCallables } from './account';
import type { CommunityCallables } from './community';
import type { EventCallables } from './events';
import type { PointsCallables } from './points';
import type { ShopCallables } from './shops';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The input and result types of every callable function, by function name. */
type Callables = AccountCallables &
  CommunityCallables &
  EventCallables &
  PointsCallables &
  ShopCallables;

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['input'];
export type CallableResult<Name extends CallableName> = Callables[Name]['result'];
