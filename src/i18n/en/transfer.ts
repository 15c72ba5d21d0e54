export const transfer = {
  modes: { issue: 'Issue code', enter: 'Enter code' },
  kinds: {
    transfer: {
      title: 'Move to a new phone',
      description:
        'Choose a PIN and we will give you a code that lasts {{dayCount}} days. It cancels any earlier transfer code.',
      issue: 'Issue transfer code',
      codeLabel: 'Your transfer code',
      stepsTitle: 'On your new phone',
      firstStep: 'Install Sanpoint',
      secondStep: 'Tap “Restore from old phone”',
      thirdStep: 'Enter this code and your PIN',
      thirdStepDetail: 'This phone is then signed out',
    },
    recovery: {
      title: 'If this phone is lost or broken',
      description:
        'A recovery code and its PIN bring back your records and points without this phone. The code never expires.',
      issue: 'Issue recovery code',
      codeLabel: 'Your recovery code, shown only once',
      stepsTitle: 'Keep it safe',
      firstStep: 'Write it down, or use Share to email it to yourself',
      secondStep: 'Note your PIN in a different place',
      thirdStep: 'When you need it, enter it on a new phone',
      thirdStepDetail: 'Tap “Restore from old phone” on the first screen',
    },
  },
  pin: 'PIN',
  newPinHint: 'Choose any {{pinLength}} digits. Avoid your birthday and your bank card’s PIN.',
  pinConfirmation: 'Confirm PIN',
  validation: {
    invalidCode: 'Enter all {{codeLength}} letters and numbers of the code',
    invalidPin: 'Enter {{pinLength}} digits',
    pinMismatch: 'The two PINs do not match',
  },
  validity: 'Works once, until {{time}}',
  allUploaded: 'All your records are uploaded',
  reissue: 'Issue a new code',
  warningTitle: 'Never tell anyone your PIN',
  warningMessage:
    'Anyone with the code and the PIN can take your account. Prefecture staff will never ask for them.',
};

export const recoveryCode = {
  statuses: {
    none: {
      title: 'Protect your records',
      message:
        'A recovery code brings back your records and points if this phone is lost or broken.',
    },
    active: {
      title: 'You already have a recovery code',
      message:
        'If you have lost it, issue a new one. The earlier code works until you confirm that you have saved the new one.',
    },
    used: {
      title: 'Your recovery code has been used',
      message: 'A code works only once. Issue a new one to stay protected.',
    },
    locked: {
      title: 'Your recovery code is locked',
      message: 'A wrong PIN was entered too many times. Issue a new code to stay protected.',
    },
  },
  setUp: 'Get a code',
  dismiss: 'Not now',
  validity: 'Works once, never expires',
  share: 'Share',
  shareText:
    'Sanpoint recovery code: {{code}}\nOn a new phone, tap “Restore from old phone”, then enter this code and your PIN.',
  confirmSaved: 'I have saved the code',
};

export const restore = {
  link: 'Restore from old phone',
  title: 'Move to this phone',
  description: 'Enter the code from Menu → Transfer on your old phone, or your recovery code.',
  code: 'Transfer or recovery code',
  codeHint: '{{codeLength}} letters and numbers. Lower case is fine.',
  pinHint: 'The PIN you chose for this code. {{attemptCount}} wrong PINs lock the code.',
  submit: 'Restore my account',
  help: 'No code?',
  lockedMessage:
    'A wrong PIN was entered {{attemptCount}} times. Your records are safe. Issue a new code on your old phone. If you no longer have that phone, email us to unlock a recovery code.',
  refusedTitle: 'If you typed both correctly',
  refusedMessage:
    'The code may have been used or replaced, or have expired: a transfer code lasts {{dayCount}} days. Get a new one on your old phone. If you no longer have it, enter your recovery code or email us.',
  openHelp: 'Open Help',
  unavailable: 'Could not check your account',
  welcomeBack: 'Welcome back',
  completeTitle: 'Your account is restored',
  completeMessage: '{{nickname}}, your records and {{points, number}} pt are now on this phone.',
  downloadingTitle: 'Downloading your records',
  downloadingMessage: '{{nickname}}, you can continue while they download.',
  downloadFailedTitle: 'Your records are not downloaded yet',
  downloadFailedMessage: '{{reason}} Your records are safe on the server.',
  remindersTitle: 'Set your reminders again',
  remindersDetail: 'Reminders and display settings do not move between phones',
  stepsTitle: 'Today, the higher step count is kept',
  stepsDetail: 'The two phones’ steps are not added together',
  healthAccess:
    'Step access is set on each phone. The next screen asks whether Sanpoint may read your steps from {{provider}}.',
};

export const replaceAccount = {
  title: 'This phone already has an account',
  message:
    'Entering a code replaces “{{nickname}}” ({{points, number}} pt) on this phone. First choose what happens to it.',
  keep: 'Keep this account',
  keepDetail: 'Issue a recovery code, so you can get it back',
  delete: 'Delete this account',
  deleteDetail: 'Afterwards, tap “Restore from old phone”',
};

export const sessionEnd = {
  transferred: {
    title: 'Your account moved to another phone',
    message: 'Your points and uploaded records moved with it. If this was not you, email us.',
  },
  deleted: {
    title: 'Your account has been deleted',
    message:
      'Thank you for walking with us. You can start again at any time. If you did not ask for this, email us.',
  },
  tokenRevoked: {
    title: 'Your account was moved or deleted',
    message:
      'This phone is signed out. If you did not expect this, enter your recovery code or email us.',
  },
  unknown: {
    title: 'Your account was moved or deleted',
    message:
      'This phone is signed out, but still holds your records. If you did not expect this, enter your recovery code or email us before you erase them.',
  },
  missing: {
    title: 'Your account was not found',
    message:
      'The records on this phone may be the only copy. Export them before you start again, or email us.',
  },
  unsentTitle: 'Only on this phone',
  unsentMessage:
    'These entries were never uploaded. Note them before they are erased, so that you can enter them again.',
  share: 'Share this list',
  export: 'Export my data',
  erase: 'Erase and continue',
  restore: 'Restore with a code',
  checkAgain: 'Check again',
  startAgain: 'Start again',
  confirmTitle: 'Erase this phone’s records?',
  confirmMessage: 'They cannot be brought back. You will then sign up again, with 0 points.',
};
