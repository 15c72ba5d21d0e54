import {
  handleRemoveGroupMember,
  handleRenameGroup,
} from '../../../functions/src/groups/manageGroup';
import { SECOND_MS } from '../../../src/domain/dates';
import { getFailureReason } from '../../../src/services/backend/failure';
import { createGroup, joinGroup } from '../../../src/services/groups/groupActions';
import { getNoticesQuery } from '../../../src/services/notices/noticesQuery';
import { setAnonymity } from '../../../src/services/publicNames/publicNames';
import { issueCode } from '../../../src/services/transfer/issueCode';
import { scheduleTestDeletion } from '../../support/account/scheduleTestDeletion';
import { createTestUser } from '../../support/account/testUsers';
import { createTestGroup } from '../../support/groups/testGroups';
import { dropReplies, isCallTo, network } from '../../support/phone/network';
import { createSignedInPhone, type TestPhone } from '../../support/phone/TestPhone';
import {
  expectCustomToken,
  issueTestCode,
  PIN,
  redeemTestCode,
} from '../../support/transfer/transferCodes';
import { waitUntil } from '../../support/waitUntil';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it('reports unreachable, not unconfirmed, when the phone is offline', async () => {
  network.setConnected(false);
  expect(await setAnonymity(phone.account, true).catch(getFailureReason)).toBe('unreachable');
});

it('reports unconfirmed after one timeout, without waiting for the refetch', async () => {
  network.interceptor = (request) => {
    if (isCallTo('setAnonymity')(request)) phone.clock.advanceTime(15 * SECOND_MS);
    return new Promise(() => {});
  };
  expect(await setAnonymity(phone.account, true).catch(getFailureReason)).toBe('unconfirmed');
});

it('keeps the recovery code valid when the issueRecoveryCode reply is lost', async () => {
  const request = await issueTestCode(phone.server, 'recovery');
  dropReplies(isCallTo('issueRecoveryCode'));
  await expect(issueCode(phone.account, 'recovery', PIN)).rejects.toThrow();
  await expectCustomToken(redeemTestCode(phone.server, request));
});

it('stores deletionDueAt when its message is fetched before the next sync', async () => {
  const dueAt = await scheduleTestDeletion(phone.server);
  await phone.account.queryClient.fetchQuery(getNoticesQuery(phone.account));
  expect(phone.account.user.get().deletionDueAt).toBe(dueAt);
});

describe('after a join that the phone does not know of', () => {
  let owner;
  let group;

  beforeEach(async () => {
    owner = await createTestUser(phone.server);
    group = await createTestGroup(owner, [phone.server]);
  });

  it('createGroup fails with already_in_group, even with the same name', async () => {
    const creation = createGroup(phone.account, 'Morning Walkers');
    expect(await creation.catch(getFailureReason)).toBe('already_in_group');
  });

  it('joinGroup with another code fails with already_in_group', async () => {
    const { joinCode } = await createTestGroup(await createTestUser(owner));
    expect(await joinGroup(phone.account, joinCode).catch(getFailureReason)).toBe(
      'already_in_group',
    );
  });

  it('joinGroup with the same code succeeds', async () => {
    await joinGroup(phone.account, group.joinCode);
    expect(phone.account.user.get().groupId).toBe(group.groupId);
  });

  it('a sync returns the current group name', async () => {
    await phone.account.sync.syncAllEntries();
    await handleRenameGroup(owner, { name: 'Night Owls' });
    await phone.account.sync.syncAllEntries();
    expect(phone.account.overview.get().group.name).toBe('Night Owls');
  });

  it('a sync after a removal downloads an urgent message', async () => {
    await handleRemoveGroupMember(owner, { userId: phone.server.userId });
    await phone.account.sync.syncAllEntries();
    const { queryKey } = getNoticesQuery(phone.account);
    await waitUntil(() =>
      expect(phone.account.queryClient.getQueryData(queryKey)).toMatchObject({
        notices: [{ titleEn: 'You were removed from your group', isUrgent: true }],
      }),
    );
  });
});
