import { dropReplies, dropRequests, network } from '../../support/phone/network';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import { waitUntil } from '../../support/waitUntil';
import { WRITE_ACTIONS } from './writeActions';

/** The matching request takes effect on the server. Its reply and every later request are lost. */
function disconnectAfter(isMatch) {
  network.interceptor = async (request, send) => {
    const response = await send();
    if (!isMatch(request)) return response;
    dropRequests(() => true);
    throw new TypeError('Network request failed');
  };
}

describe.each(WRITE_ACTIONS)('$name', ({ isWrite, arrange, ...action }) => {
  let phone: TestPhone;
  let fixture;

  function runAction() {
    return action.run(phone.account, fixture, phone).then(
      () => 'success',
      (error) => error.reason,
    );
  }

  async function expectPhoneState() {
    if (!action.readState) return;
    await waitUntil(async () => {
      expect(await action.readState(phone.account, fixture)).toEqual(action.expectedState);
    });
  }

  /** Also fills the query cache with the state that the action makes stale. */
  async function expectPreviousState() {
    expect(await action.readState(phone.account, fixture)).not.toEqual(action.expectedState);
  }

  beforeEach(async () => {
    phone = await createSignedInPhone();
    fixture = await arrange?.(phone.server);
    await phone.account.sync.syncAllEntries();
    if (action.readState) await expectPreviousState();
  });

  it('reports the outcome that the refetch shows after a lost reply', async () => {
    dropReplies(isWrite);
    expect(await runAction()).toBe(action.expectedOutcome ?? 'success');
    await expectPhoneState();
  });

  it('is unconfirmed while the refetch fails, and current after the next sync', async () => {
    disconnectAfter(isWrite);
    expect(await runAction()).toBe('unconfirmed');
    network.interceptor = null;
    await phone.account.sync.syncAllEntries();
    await expectPhoneState();
  });

  it('is unconfirmed after a lost request', async () => {
    dropRequests(isWrite);
    expect(await runAction()).toBe('unconfirmed');
  });
});
