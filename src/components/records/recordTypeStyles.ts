import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Salad from 'lucide-react-native/icons/salad';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Weight from 'lucide-react-native/icons/weight';
import type { RecordType } from '../../domain/records/healthRecord';
import type { TimeSlot } from '../../domain/records/recordDays';
import type { ColorToken } from '../../theme/colors';

export interface IconStyle {
  icon: LucideIcon;
  color: ColorToken;
}

export const RECORD_TYPE_STYLES: Record<RecordType, IconStyle> = {
  bp: { icon: HeartPulse, color: 'bloodPressure' },
  weight: { icon: Weight, color: 'weight' },
  diet: { icon: Salad, color: 'diet' },
  checkup: { icon: Stethoscope, color: 'checkup' },
};

export const TIME_SLOT_STYLES: Record<TimeSlot, IconStyle> = {
  morning: { icon: Sunrise, color: 'bloodPressure' },
  evening: { icon: Moon, color: 'purple' },
  daytime: { icon: Sun, color: 'cyan' },
};
