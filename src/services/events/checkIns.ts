import type { CheckInInput, CheckInResult } from '../../domain/api/events';
import type { Account } from '../account/Account';
import type { Setting } from '../account/AccountSettings';
import { getFailureReason, type FailureReason } from '../backend/failure';
import { EVENTS_QUERY_NAME } from './eventsQuery';

/** Covers check-ins that have no point entry here: events worth 0 points, and unsynced ones. */
export const CHECKED_IN_EVENT_IDS: Setting<string[]> = {
  key: 'checkedInEventIds',
  defaultValue: [],
};

const MAX_STORED_EVENT_ID_COUNT = 200;
const OUTDATED_EVENT_REASONS: FailureReason[] = [
  'event_not_found',
  'event_not_started',
  'event_ended',
];

export type CheckInOutcome =
  ({ status: 'checkedIn' } & CheckInResult) | { status: 'alreadyCheckedIn' };

async function sendCheckIn(account: Account, input: CheckInInput): Promise<CheckInOutcome> {
  try {
    return { status: 'checkedIn', ...(await account.backend.callFunction('checkIn', input)) };
  } catch (error) {
    const reason = getFailureReason(error);
    if (reason === 'already_checked_in') return { status: 'alreadyCheckedIn' };
    if (OUTDATED_EVENT_REASONS.includes(reason)) {
      void account.queryClient.invalidateQueries({ queryKey: [EVENTS_QUERY_NAME] });
    }
    throw error;
  }
}

export async function checkInToEvent(
  account: Account,
  input: CheckInInput,
): Promise<CheckInOutcome> {
  const { settings, sync, platform } = account;
  const outcome = await sendCheckIn(account, input);

  // The sync fetches the balance and today's entries, also those of a call whose reply was lost.
  void sync.syncAllEntries();
  const eventIds = new Set([...settings.get(CHECKED_IN_EVENT_IDS), input.eventId]);
  // The server holds the check-in, so a failed local write must not be shown as a refusal.
  await settings
    .set(CHECKED_IN_EVENT_IDS, [...eventIds].slice(-MAX_STORED_EVENT_ID_COUNT))
    .catch((error: unknown) => platform.crashReporter.reportError(error));
  return outcome;
}
