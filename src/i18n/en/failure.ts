export const failure = {
  unreachable: 'Could not connect. Check your internet connection and try again.',
  timeout: 'This is taking too long. Try again where the signal is better.',
  permission_denied: 'The server did not accept this. Check it, and your phone’s date and time.',
  storage_failed: 'Could not save on this phone. Check that it has free space.',
  unexpected: 'Something went wrong. Please try again.',
  invalid_argument: 'Something you entered is not valid. Check it and try again.',
  session_revoked: 'This account can no longer be used on this phone.',
  rate_limited: 'Too many attempts. Try again in about an hour.',
  invalid_code: 'That code is not right. Check it and enter it again.',
  name_not_allowed: 'That name cannot be used. Please choose another.',
  already_in_group: 'You are already in a group.',
  not_in_group: 'You are not a member of this group.',
  not_group_owner: 'Only the group’s organiser can do this.',
  group_full: 'This group is full.',
  event_not_found: 'This event was not found. It may have been cancelled.',
  event_not_started: 'The event has not started yet.',
  event_ended: 'The event has ended.',
  already_checked_in: 'Already checked in',
  invalid_credentials: 'Wrong code or PIN',
  code_locked: 'This code is locked',
  own_code:
    'This code is for the account that is already on this phone. Enter it on your new phone.',
};

export const validation = {
  required: 'Fill this in',
  notSelected: 'Choose one',
  notNumber: 'Enter a number, with at most one decimal point',
  notInteger: 'Enter a whole number',
  outOfRange: 'Enter a value from {{min, number}} to {{max, number}}',
  invalidLength: 'Use {{min}} to {{max}} characters',
  invalidCharacters: 'Remove line breaks and other hidden characters',
};
