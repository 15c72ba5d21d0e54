import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Salad from 'lucide-react-native/icons/salad';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Weight from 'lucide-react-native/icons/weight';
import type { RecordType } from '../../domain/records/healthRecord';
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
