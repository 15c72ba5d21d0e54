import type { MapPoint, PrefectureMap } from '../prefectureMap';

/** From the lowest fifth of the ranks to the highest. */
export const SHADE_OPACITIES = [0.16, 0.32, 0.5, 0.72, 1];

/** The size of a label as fractions of the map's width and height, on the narrowest phone. */
const LABEL_SIZE: MapPoint = { x: 0.36, y: 0.1 };

export interface MapLabel {
  municipalityId: string;
  text: string;
}

/** Returns an index into `SHADE_OPACITIES`. Rank 1 has the last. */
export function getShadeIndex(rank: number, rowCount: number): number {
  const shadeCount = SHADE_OPACITIES.length;
  return shadeCount - 1 - Math.floor(((rank - 1) * shadeCount) / rowCount);
}

/** Applies the shoelace formula to a polygon that is written as absolute coordinate pairs. */
function measurePolygon(subpath: string): MapPoint & { area: number } {
  const points = [...subpath.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  const sums = { x: 0, y: 0, doubleArea: 0 };
  points.forEach((point, index) => {
    const previous = points.at(index - 1) ?? point;
    const crossProduct = previous.x * point.y - point.x * previous.y;
    sums.x += (previous.x + point.x) * crossProduct;
    sums.y += (previous.y + point.y) * crossProduct;
    sums.doubleArea += crossProduct;
  });
  const divisor = 3 * sums.doubleArea;
  return { x: sums.x / divisor, y: sums.y / divisor, area: Math.abs(sums.doubleArea) / 2 };
}

/**
 * Puts each label on the centroid of its municipality's largest area, as fractions of the map's
 * size. Omits a label that would overlap an earlier one.
 */
export function positionLabels(map: PrefectureMap, labels: MapLabel[]): (MapLabel & MapPoint)[] {
  const positionedLabels: (MapLabel & MapPoint)[] = [];
  for (const label of labels) {
    const polygons = map.pathsByMunicipalityId[label.municipalityId]
      ?.split('Z')
      .map(measurePolygon);
    const [largest] = polygons?.sort((first, second) => second.area - first.area) ?? [];
    if (largest === undefined) continue;

    const x = largest.x / map.width;
    const y = largest.y / map.height;
    const isOverlapping = positionedLabels.some(
      (other) => Math.abs(other.x - x) < LABEL_SIZE.x && Math.abs(other.y - y) < LABEL_SIZE.y,
    );
    if (!isOverlapping) positionedLabels.push({ ...label, x, y });
  }
  return positionedLabels;
}
