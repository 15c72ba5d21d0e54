import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import MapIcon from 'lucide-react-native/icons/map';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { DELETION_DELAY_DAYS } from '../../domain/account/user';
import { MAX_ENTRY_AGE_DAYS } from '../../domain/entryDates';
import { MIN_RANKED_MEMBER_COUNT } from '../../domain/groups/group';
import { LATE_UPLOAD_DAY_COUNT } from '../../domain/periods';
import {
  DAILY_POINT_CAP,
  DEFERRED_DAILY_LIMIT,
  RECORD_POINTS,
} from '../../domain/points/pointValues';
import { MAX_STEP_POINTS } from '../../domain/points/stepPoints';
import {
  formatBloodPressure,
  HOME_BLOOD_PRESSURE_THRESHOLD,
} from '../../domain/records/bloodPressure';
import { DAILY_STEP_LIMIT, YEN_SAVED_PER_STEP } from '../../domain/steps/dailySteps';
import { HEALTH_READ_DAY_COUNT, MAX_HEALTH_READ_DAY_COUNT } from '../../domain/steps/stepImport';
import { MAX_PIN_ATTEMPT_COUNT, TRANSFER_CODE_LIFETIME_DAYS } from '../../domain/transfer/transfer';

export const HELP_TOPICS = [
  { topic: 'points', icon: Coins, color: 'points' },
  { topic: 'records', icon: HeartPulse, color: 'bloodPressure' },
  { topic: 'rankings', icon: Trophy, color: 'purple' },
  { topic: 'contests', icon: Flag, color: 'cyan' },
  { topic: 'steps', icon: Footprints, color: 'primary' },
  { topic: 'course', icon: MapIcon, color: 'pink' },
  { topic: 'goals', icon: Target, color: 'primary' },
  { topic: 'events', icon: CalendarDays, color: 'cyan' },
  { topic: 'transfer', icon: Smartphone, color: 'blue' },
  { topic: 'account', icon: UserRound, color: 'purple' },
  { topic: 'estimates', icon: JapaneseYen, color: 'cyan' },
] as const;

export type HelpTopic = (typeof HELP_TOPICS)[number]['topic'];

const EXAMPLE_STEP_COUNT = 10_000;

/** The help text interpolates every figure, so it cannot disagree with the rules. */
export const HELP_FIGURES = {
  dailyCap: DAILY_POINT_CAP,
  maxStepPoints: MAX_STEP_POINTS,
  checkupPoints: RECORD_POINTS.checkup,
  deferredLimit: DEFERRED_DAILY_LIMIT,
  entryAgeDays: MAX_ENTRY_AGE_DAYS,
  pressureGuide: formatBloodPressure(HOME_BLOOD_PRESSURE_THRESHOLD),
  minMemberCount: MIN_RANKED_MEMBER_COUNT,
  lateUploadDays: LATE_UPLOAD_DAY_COUNT,
  stepLimit: DAILY_STEP_LIMIT,
  readDays: HEALTH_READ_DAY_COUNT,
  maxReadDays: MAX_HEALTH_READ_DAY_COUNT,
  codeLifetimeDays: TRANSFER_CODE_LIFETIME_DAYS,
  attemptCount: MAX_PIN_ATTEMPT_COUNT,
  deletionDelayDays: DELETION_DELAY_DAYS,
  yenPerStep: YEN_SAVED_PER_STEP,
  exampleSteps: EXAMPLE_STEP_COUNT,
  exampleYen: Math.round(EXAMPLE_STEP_COUNT * YEN_SAVED_PER_STEP),
};
