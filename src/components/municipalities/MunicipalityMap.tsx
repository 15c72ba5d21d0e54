import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PrefectureMap } from '../../domain/prefectureMap';
import { useTheme } from '../../theme/Theme';

/** As a fraction of the map's width. */
const BORDER_WIDTH_RATIO = 0.003;

interface MunicipalityMapProps {
  map: PrefectureMap;
  /** What a screen reader speaks in place of the picture. */
  summary: string;
  getFillColor: (municipalityId: string) => string;
  onPress?: (municipalityId: string) => void;
  /** SVG elements in the map's coordinates, drawn above the municipalities. */
  children?: ReactNode;
}

/** Fills its parent's width. The borders have the colour of a card. */
export function MunicipalityMap({
  map,
  summary,
  getFillColor,
  onPress,
  children,
}: MunicipalityMapProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, pathsByMunicipalityId } = map;
  return (
    <View accessible role="img" aria-label={summary} style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {Object.entries(pathsByMunicipalityId).map(([municipalityId, path]) => (
          <Path
            key={municipalityId}
            d={path}
            fill={getFillColor(municipalityId)}
            stroke={colors.surface}
            strokeWidth={width * BORDER_WIDTH_RATIO}
            strokeLinejoin="round"
            onPress={onPress && (() => onPress(municipalityId))}
          />
        ))}
        {children}
      </Svg>
    </View>
  );
}
