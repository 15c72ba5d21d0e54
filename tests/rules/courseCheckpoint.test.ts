import { addDays, toDateKey } from '../../src/domain/dates';
import {
  isDeleteAllowed,
  isGetAllowed,
  isSetAllowed,
  seedDocument,
  seedUser,
} from '../support/rules';

const PATH = 'users/owner/checkpoints/course';
const CHECKPOINT = {
  endDate: '2025-06-30',
  steps: 700_000,
  distanceKm: 535.5,
  kcal: 33_736.5,
  yenSaved: 42_700,
  firstStampDates: { 35204: '2025-03-01' },
  lastStampDates: { 35204: '2025-06-10' },
};

describe.each([
  ['owner', true],
  ['otherUser', false],
  ['signedOut', false],
])('%s is allowed: %s', (actor, expected) => {
  it('to write', async () => {
    expect(await isSetAllowed(actor, PATH, CHECKPOINT)).toBe(expected);
  });

  it('to read', async () => {
    expect(await isGetAllowed(actor, PATH)).toBe(expected);
  });
});

it('allows a checkpoint without stamps', async () => {
  const checkpoint = { ...CHECKPOINT, firstStampDates: {}, lastStampDates: {} };
  expect(await isSetAllowed('owner', PATH, checkpoint)).toBe(true);
});

it.each([
  ['an endDate 60 days ago', { endDate: addDays(toDateKey(Date.now()), -60) }],
  ['an endDate that is not a date', { endDate: 'June' }],
  ['a negative distanceKm', { distanceKm: -1 }],
  ['fractional steps', { steps: 0.5 }],
  ['kcal as a string', { kcal: '1' }],
  ['a null yenSaved', { yenSaved: null }],
  ['a first stamp date that is not a date', { firstStampDates: { 35204: 'March' } }],
  ['lastStampDates as a list', { lastStampDates: ['2025-06-10'] }],
  ['an unknown field', { points: 1 }],
])('denies %s', async (_, fields) => {
  expect(await isSetAllowed('owner', PATH, { ...CHECKPOINT, ...fields })).toBe(false);
});

it('denies another document id', async () => {
  expect(await isSetAllowed('owner', 'users/owner/checkpoints/other', CHECKPOINT)).toBe(false);
});

it('denies a write from the phone before a transfer', async () => {
  await seedUser('owner', { tokenVersion: 1 });
  expect(await isSetAllowed('owner', PATH, CHECKPOINT)).toBe(false);
});

it('denies a deletion by the owner', async () => {
  await seedDocument(PATH, CHECKPOINT);
  expect(await isDeleteAllowed('owner', PATH)).toBe(false);
});
