import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import type { PointReason } from '../../domain/points/pointEntry';
import { RECORD_TYPE_STYLES, type IconStyle } from '../records/recordTypeStyles';

export const POINT_REASON_STYLES: Record<PointReason, IconStyle> = {
  ...RECORD_TYPE_STYLES,
  steps: { icon: Footprints, color: 'primary' },
  event: { icon: CalendarCheck, color: 'points' },
  adjustment: { icon: Landmark, color: 'info' },
};
