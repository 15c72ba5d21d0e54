import { VALID_INPUTS } from '../support/server/callableInputs';
import { callAsNewUser } from '../support/server/callFunction';

/** Reasons that the wrapper gives before it runs a handler. */
const WRAPPER_REASONS = ['invalid_argument', 'session_revoked'];

it.each(Object.entries(VALID_INPUTS))(
  'the deployed bundle runs the handler of %s',
  async (name, input) => {
    const outcome = await callAsNewUser(name, input).then(
      () => 'success',
      (error) => error.details?.reason ?? 'internal',
    );
    expect([...WRAPPER_REASONS, 'internal']).not.toContain(outcome);
  },
);
