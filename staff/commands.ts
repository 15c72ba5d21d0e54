import { Argument, Option } from 'commander';
import { COLLECTION_NAMES } from './layouts/collectionNames';
import {
  createOutputParser,
  createTextParser,
  parseAssignment,
  parseCount,
  parseId,
  parseMonth,
  parsePoints,
  parseYear,
} from './runtime/argumentParsers';
import type { ExitCode, StaffContext } from './runtime/StaffContext';

/** `parameters` holds the command's arguments and options by name. */
type Handler = (context: StaffContext, parameters: never) => Promise<ExitCode> | Promise<void>;

interface CommandDefinition {
  description: string;
  arguments?: Argument[];
  options?: Option[];
  /** Imports on demand, so that a command loads only the libraries that it uses. */
  loadHandler(): Promise<Handler>;
}

const MAX_TITLE_LENGTH = 100;
const MAX_REASON_LENGTH = 200;
const MAX_BODY_LENGTH = 2000;

function createIdArgument(name: string, description: string): Argument {
  return new Argument(`<${name}>`, description).argParser(parseId);
}

function createTextOption(name: string, description: string, maxLength: number): Option {
  const option = new Option(`--${name} <text>`, description);
  return option.argParser(createTextParser(maxLength)).makeOptionMandatory();
}

function createAssignmentOption(flags: string, description: string): Option {
  return new Option(flags, `${description} (repeatable)`).argParser(parseAssignment);
}

function createOutputOption(description: string, ...extensions: string[]): Option {
  const option = new Option('--output <file>', `${description} (${extensions.join(' or ')})`);
  return option.argParser(createOutputParser(...extensions));
}

function createMonthOption(description: string): Option {
  return new Option('--month <YYYY-MM>', description).argParser(parseMonth);
}

function createFiscalYearOption(description: string): Option {
  return new Option('--fiscal-year <year>', description).argParser(parseYear);
}

const COLLECTION = new Argument('<collection>', 'the collection').choices(COLLECTION_NAMES);
const CARD_NUMBER = createIdArgument('cardNumber', "the 12 digits in the resident's Menu");
const EVENT_ID = createIdArgument('eventId', 'from "export events"');
const SUBJECT = createIdArgument('cardNumberOrGroupId', 'from "list-reviews"');

const APPLY = new Option('--apply', 'make the change instead of previewing it');
const UNDO = new Option('--undo', 'reverse an earlier use of this command');
const REASON = createTextOption('reason', 'in Japanese; residents see it', MAX_REASON_LENGTH);
const WORKBOOK_OUTPUT = createOutputOption('the workbook', '.xlsx').makeOptionMandatory();

export const COMMANDS: Record<string, CommandDefinition> = {
  import: {
    description: 'add or update documents from a sheet',
    arguments: [COLLECTION, new Argument('<file>', 'a .csv or .xlsx file')],
    options: [
      new Option('--sheet <name>', "the workbook's sheet (default: the first)"),
      createAssignmentOption('--column <field=heading>', 'read a field from this column'),
      createAssignmentOption('--default <field=value>', 'fill empty cells and missing columns'),
      createAssignmentOption('--where <heading=value>', 'read only the matching rows'),
      createFiscalYearOption('the fiscal year of dates that have no year'),
      createOutputOption('the sheet with ids and results', '.xlsx', '.csv'),
      APPLY,
    ],
    loadHandler: async () => (await import('./imports/importSheet')).importSheet,
  },
  export: {
    description: 'write a sheet that can be edited and imported again',
    arguments: [COLLECTION],
    options: [createOutputOption('the sheet', '.xlsx', '.csv').makeOptionMandatory()],
    loadHandler: async () => (await import('./exports/exportCollection')).exportCollection,
  },
  'print-posters': {
    description: "write an A4 check-in poster for each of a month's events",
    options: [
      createMonthOption('the month of the events').makeOptionMandatory(),
      new Option('--municipality <id>', 'only its events; "all" selects prefecture-wide ones'),
      createOutputOption('the posters', '.pdf').makeOptionMandatory(),
    ],
    loadHandler: async () => (await import('./posters/printPosters')).printPosters,
  },
  'cancel-event': {
    description: 'mark an event as cancelled and close its check-in',
    arguments: [EVENT_ID],
    options: [REASON, APPLY],
    loadHandler: async () => (await import('./events/cancelEvent')).cancelEvent,
  },
  'show-resident': {
    description: "explain a resident's points, day by day",
    arguments: [CARD_NUMBER],
    options: [createMonthOption('the month to explain (default: this month)')],
    loadHandler: async () => (await import('./support/showResident')).showResident,
  },
  'adjust-points': {
    description: 'add or remove points',
    arguments: [CARD_NUMBER],
    options: [
      new Option('--points <integer>', 'negative to remove')
        .argParser(parsePoints)
        .makeOptionMandatory(),
      REASON,
      APPLY,
    ],
    loadHandler: async () => (await import('./support/pointCorrections')).adjustPoints,
  },
  'add-check-in': {
    description: 'check in a resident who attended but could not do it',
    arguments: [CARD_NUMBER, EVENT_ID],
    options: [APPLY],
    loadHandler: async () => (await import('./support/pointCorrections')).addCheckIn,
  },
  'send-message': {
    description: "send a private message to a resident's app",
    arguments: [CARD_NUMBER],
    options: [
      createTextOption('title', 'the title', MAX_TITLE_LENGTH),
      createTextOption('body', 'the text', MAX_BODY_LENGTH),
      APPLY,
    ],
    loadHandler: async () => (await import('./support/accountRequests')).sendPrivateMessage,
  },
  'list-reviews': {
    description: 'list reported names, implausible steps, hidden names and exclusions',
    loadHandler: async () => (await import('./support/listReviews')).listReviews,
  },
  'hide-name': {
    description: 'hide a nickname or a group name in every ranking',
    arguments: [SUBJECT],
    options: [REASON, UNDO, APPLY],
    loadHandler: async () => (await import('./support/moderation')).hideName,
  },
  'exclude-resident': {
    description: 'take a resident or a group out of rankings, averages and contests',
    arguments: [SUBJECT],
    options: [REASON, UNDO, APPLY],
    loadHandler: async () => (await import('./support/moderation')).excludeResident,
  },
  'schedule-deletion': {
    description: 'delete an account in 14 days, unless the resident cancels it in the app',
    arguments: [CARD_NUMBER],
    options: [APPLY],
    loadHandler: async () => (await import('./support/accountRequests')).scheduleAccountDeletion,
  },
  'repeat-deletions': {
    description: 'after restoring a backup, delete the accounts that were deleted since it',
    options: [
      new Option('--keep <cardNumbers...>', 'accounts that lost their Auth user in another way'),
      new Option(
        '--count <integer>',
        'the previewed number of accounts; --apply requires it',
      ).argParser(parseCount),
      APPLY,
    ],
    loadHandler: async () => (await import('./support/repeatDeletions')).repeatDeletions,
  },
  'unlock-recovery-code': {
    description: 'allow new PIN attempts for a locked recovery code',
    arguments: [CARD_NUMBER],
    options: [APPLY],
    loadHandler: async () => (await import('./support/accountRequests')).unlockResidentCode,
  },
  'write-report': {
    description: "write a fiscal year's statistics",
    options: [
      createFiscalYearOption('the year in which it starts').makeOptionMandatory(),
      WORKBOOK_OUTPUT,
    ],
    loadHandler: async () => (await import('./reports/writeReport')).writeReport,
  },
  'write-contest-results': {
    description: "write a contest's teams in order of rank",
    arguments: [createIdArgument('contestId', 'from "export contests"')],
    options: [WORKBOOK_OUTPUT],
    loadHandler: async () => (await import('./contests/writeContestResults')).writeContestResults,
  },
};
