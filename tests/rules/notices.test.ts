import { isGetAllowed, isSetAllowed, isUserUpdateAllowed, seedDocument } from '../support/rules';

const CONTENT = { title: 'Title', body: 'Body' };

it.each([
  ['notices/typhoon', { startsAt: new Date() }],
  ['users/owner/messages/reply', { sentAt: new Date() }],
  ['users/otherUser/messages/reply', { sentAt: new Date() }],
])('denies a resident a well-formed write of %s', async (path, fields) => {
  expect(await isSetAllowed('owner', path, { ...CONTENT, ...fields })).toBe(false);
});

it.each(['notices/scheduled', 'users/otherUser/messages/reply'])(
  'denies a resident a read of %s',
  async (path) => {
    await seedDocument(path, CONTENT);
    expect(await isGetAllowed('owner', path)).toBe(false);
  },
);

it('denies the owner an update of lastMessageId', async () => {
  expect(await isUserUpdateAllowed({ lastMessageId: 'reply' })).toBe(false);
});
