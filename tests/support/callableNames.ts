import * as deployedFunctions from '../../functions/src';

export const CALLABLE_NAMES = Object.entries(deployedFunctions)
  .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
  .map(([name]) => name);
