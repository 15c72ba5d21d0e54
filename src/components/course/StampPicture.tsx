import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Stamp } from '../../domain/course/courseProgress';
import { OPACITY, type ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/Theme';

const STAMP_COLORS = ['points', 'error', 'blue', 'pink', 'cyan', 'purple', 'primary'] as const;

/** A 100 × 100 box around the 64 × 64 drawing. */
const VIEW_BOX = '-18 -18 100 100';
const CENTER = { cx: 32, cy: 32 };

export function getStampColor({ index }: Stamp): ColorToken {
  return STAMP_COLORS[index % STAMP_COLORS.length] ?? 'primary';
}

interface StampPictureProps {
  stamp: Stamp;
  size: number;
  /** False draws a grey outline. */
  isColored: boolean;
}

/** Decorative: the text beside it names the stamp. */
export function StampPicture({ stamp, size, isColored }: StampPictureProps): ReactNode {
  const color = useTheme().colors[isColored ? getStampColor(stamp) : 'outline'];
  const line = { stroke: color, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {isColored ? (
          <>
            <Circle
              {...CENTER}
              r={48}
              stroke={color}
              strokeWidth={2.5}
              fill={color}
              fillOpacity={OPACITY.tintFill}
            />
            <Circle {...CENTER} {...line} r={43} strokeWidth={0.8} />
          </>
        ) : (
          <Circle {...CENTER} {...line} r={48} strokeWidth={1.5} strokeDasharray={[3, 4]} />
        )}
        <Path
          {...line}
          d={stamp.waypoint.stamp.path}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
