import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HelpTopic } from '../components/menu/helpTopics';
import type { EpochMs, DateKey, DateRange, MonthKey } from '../domain/dates';
import type { LegalDocumentId } from '../domain/legal/legalDocuments';
import type { RankingKey } from '../domain/rankings/ranking';
import type { RankingSelection } from '../domain/rankings/rankingSelection';
import type { ChartDayCount, ChartType } from '../domain/records/chartSeries';
import type { HealthRecord, RecordType } from '../domain/records/healthRecord';
import type { SourceTopic } from '../domain/sources';
import type { SessionEndCause } from '../services/session/SessionState';

export const ONBOARDING_STEPS = [
  'TermsStep',
  'ProfileStep',
  'MunicipalityStep',
  'GroupStep',
  'HealthStep',
] as const;
export type OnboardingStepName = (typeof ONBOARDING_STEPS)[number];

export type TabParams = Record<'Home' | 'Events' | 'Menu', undefined> & {
  /** `addedTypes` are those that Add Record has just saved. */
  Records: { addedTypes: RecordType[] } | undefined;
  Ranking: Partial<RankingSelection> | undefined;
};

/** The parameters of every route, grouped by feature in alphabetical order. */
export type StackParams = Record<OnboardingStepName, undefined> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Profile: undefined;
  DeleteAccount: undefined;

  BenefitCard: undefined;
  Shops: { municipalityId: string };

  BloodPressurePage: undefined;

  Contest: { contestId: string };
  ContestTeam: { contestId: string };
  PastContests: undefined;

  Course: undefined;
  StampBook: undefined;
  Stamp: { municipalityId: string };

  /** `month` is a month that the event overlapped when it was last fetched. */
  Event: { eventId: string; month: MonthKey };
  CheckIn: { eventId: string; eventTitle: string };

  Group: undefined;
  GroupSettings: undefined;
  GroupName: { currentName?: string };
  /** `joinCode` comes from an invitation link. */
  JoinGroup: { joinCode: string } | undefined;

  WeeklySummary: undefined;

  Display: undefined;
  Help: undefined;
  HelpTopic: { topic: HelpTopic };
  LegalDocument: { documentId: LegalDocumentId };
  Sources: { topic?: SourceTopic };

  Notices: undefined;

  Welcome: undefined;

  Points: undefined;

  PublicName: undefined;

  NearbyRanks: { rankingKey: RankingKey; range: DateRange };

  /** `readingTime` presets the time of the blood pressure. */
  AddRecord: { type: RecordType; readingTime?: EpochMs | null };
  /** A snapshot, because the form stays on screen while it closes after a deletion. */
  EditRecord: { record: HealthRecord };
  RecordChart: { type: ChartType };
  BloodPressureTarget: undefined;

  Notifications: undefined;

  DoctorReport: { dayCount: ChartDayCount };
  DataExport: undefined;

  ManualSteps: { date: DateKey } | undefined;
  StepGoal: undefined;
  StepHistory: undefined;

  Transfer: undefined;
  Restore: undefined;
  RecoveryCode: undefined;
  SessionEnded: { cause: SessionEndCause };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
