import type { SeriesName } from '../../../domain/records/chartSeries';
import type { ColorToken } from '../../../theme/colors';
import { TIME_SLOT_STYLES } from '../recordTypeStyles';

interface SeriesStyle {
  color: ColorToken;
  /** The series of one chart have different markers, so that colour is not the only difference. */
  marker: 'dot' | 'ring' | 'square' | 'none';
  lineWidth: number;
}

export const SERIES_STYLES: Record<SeriesName, SeriesStyle> = {
  morning: { color: TIME_SLOT_STYLES.morning.color, marker: 'dot', lineWidth: 2 },
  evening: { color: TIME_SLOT_STYLES.evening.color, marker: 'square', lineWidth: 2 },
  daytime: { color: TIME_SLOT_STYLES.daytime.color, marker: 'ring', lineWidth: 1 },
  weight: { color: 'weight', marker: 'ring', lineWidth: 0 },
  movingAverage: { color: 'weight', marker: 'none', lineWidth: 3 },
  weeklyAverage: { color: 'weight', marker: 'dot', lineWidth: 2 },
};
