import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { PrefectureMap } from '../../domain/prefectureMap';
import { getShadeIndex, SHADE_OPACITIES } from '../../domain/rankings/rankingMap';
import type { RankingRow } from '../../domain/rankings/ranking';
import { useUser } from '../../hooks/account/useAccount';
import { useMunicipalityOptions } from '../../hooks/useMunicipalities';
import { applyOpacity } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { MunicipalityMap } from '../municipalities/MunicipalityMap';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MapLabels } from './MapLabels';
import { MapLegend } from './MapLegend';

const LABELLED_ROW_COUNT = 3;
/** As a fraction of the map's width. */
const OUTLINE_WIDTH_RATIO = 0.006;

interface RankingMapProps {
  map: PrefectureMap;
  /** Every row of a municipality ranking. */
  rows: RankingRow[];
}

/** Shades each municipality by its rank, and shows the figures of the one that is pressed. */
export function RankingMap({ map, rows }: RankingMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ownId = useUser().municipalityId;
  const municipalities = useMunicipalityOptions();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const findRow = (id: string): RankingRow | undefined => rows.find((row) => row.targetId === id);
  const getName = (id: string): string =>
    municipalities.find(({ value }) => value === id)?.label ?? findRow(id)?.label ?? '';
  const shades = SHADE_OPACITIES.map((opacity) => applyOpacity(colors.primary, opacity));

  function getFillColor(id: string): string {
    const row = findRow(id);
    return (row && shades[getShadeIndex(row.rank, rows.length)]) ?? colors.surfaceVariant;
  }

  function describeMunicipality(id: string): string {
    const row = findRow(id);
    const name = getName(id);
    if (row === undefined) return t('rankings.map.unranked', { name });
    return t('rankings.map.figures', { name, rank: row.rank, avgSteps: row.avgSteps });
  }

  const leaderIds = rows.slice(0, LABELLED_ROW_COUNT).flatMap(({ targetId }) => targetId ?? []);
  const labels = [selectedId ?? ownId, ownId, ...leaderIds].map((id) => ({
    municipalityId: id,
    text: leaderIds.includes(id) ? `${findRow(id)?.rank} ${getName(id)}` : getName(id),
  }));
  const summary = [...new Set([...leaderIds, ownId])].map(describeMunicipality);
  const outlineProps = {
    fill: 'none',
    strokeWidth: map.width * OUTLINE_WIDTH_RATIO,
    strokeLinejoin: 'round',
    pointerEvents: 'none',
  } as const;

  return (
    <Card style={styles.card}>
      <View>
        <MunicipalityMap
          map={map}
          summary={[t('rankings.map.summary'), ...summary].join(', ')}
          getFillColor={getFillColor}
          onPress={setSelectedId}
        >
          <Path d={map.pathsByMunicipalityId[ownId]} stroke={colors.onSurface} {...outlineProps} />
          {selectedId !== null && (
            <Path
              d={map.pathsByMunicipalityId[selectedId]}
              stroke={colors.pink}
              {...outlineProps}
            />
          )}
        </MunicipalityMap>
        <MapLabels map={map} labels={labels} />
      </View>
      <MapLegend shades={shades} />
      <AppText
        aria-live="polite"
        variant={selectedId === null ? 'caption' : 'bodyStrong'}
        color={selectedId === null ? 'onSurfaceVariant' : 'onSurface'}
        align="center"
      >
        {selectedId === null ? t('rankings.map.hint') : describeMunicipality(selectedId)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, padding: SPACING.sm } });
