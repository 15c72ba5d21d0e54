import type { UseQueryOptions } from '@tanstack/react-query';
import { doc, getDoc } from 'firebase/firestore/lite';
import type { CheckInInput, CheckInResult } from '../../domain/api/events';
import type { Account } from '../account/Account';
import type { Setting } from '../account/AccountSettings';
import { runServerAction } from '../account/runServerAction';
import { getFailureReason } from '../backend/failure';
import type { LocalData } from '../storage/localData';
import { EVENTS_QUERY_NAME } from './eventsQuery';

/** Covers check-ins that have no point entry here: events worth 0 points, and unsynced ones. */
export const CHECKED_IN_EVENT_IDS: Setting<string[]> = {
  key: 'checkedInEventIds',
  defaultValue: [],
};

const MAX_STORED_EVENT_ID_COUNT = 200;

/** Has no figures after a repeat or a lost reply. The sync that follows supplies them. */
export interface CheckInOutcome extends Partial<CheckInResult> {
  isRepeat: boolean;
}

async function fetchHasCheckIn({ backend, user }: Account, eventId: string): Promise<boolean> {
  const checkInRef = doc(backend.firestore, 'users', user.get().id, 'checkIns', eventId);
  return (await backend.applyRequestTimeout(getDoc(checkInRef))).exists();
}

export function getCheckInQuery(account: Account, eventId: string): UseQueryOptions<boolean> {
  return {
    queryKey: ['checkIns', account.user.get().id, eventId],
    queryFn: () => fetchHasCheckIn(account, eventId),
  };
}

export function selectCheckInPoints({ months }: LocalData, eventId: string): number | undefined {
  return Object.values(months)
    .flatMap(({ pointEntries }) => pointEntries)
    .find(({ reason, refId }) => reason === 'event' && refId === eventId)?.points;
}

async function sendCheckIn({ backend }: Account, input: CheckInInput): Promise<CheckInOutcome> {
  try {
    return { isRepeat: false, ...(await backend.callFunction('checkIn', input)) };
  } catch (error) {
    if (getFailureReason(error) === 'already_checked_in') return { isRepeat: true };
    throw error;
  }
}

export async function checkInToEvent(
  account: Account,
  input: CheckInInput,
): Promise<CheckInOutcome> {
  const { settings, sync, platform } = account;
  let outcome: CheckInOutcome = { isRepeat: false };
  await runServerAction(account, {
    send: async () => {
      outcome = await sendCheckIn(account, input);
    },
    queryKeys: [[EVENTS_QUERY_NAME], getCheckInQuery(account, input.eventId).queryKey],
    isApplied: () => fetchHasCheckIn(account, input.eventId),
  });

  void sync.syncAllEntries();
  const eventIds = new Set([...settings.get(CHECKED_IN_EVENT_IDS), input.eventId]);
  // The server holds the check-in, so a failed local write must not be shown as a refusal.
  await settings
    .set(CHECKED_IN_EVENT_IDS, [...eventIds].slice(-MAX_STORED_EVENT_ID_COUNT))
    .catch((error: unknown) => platform.crashReporter.reportError(error));
  return outcome;
}
