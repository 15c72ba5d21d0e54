export interface MapPoint {
  x: number;
  y: number;
}

/** The content of `prefecture/map.json`. */
export interface PrefectureMap {
  credit: string;
  width: number;
  height: number;
  /** SVG path data, with one closed subpath for each separate area. */
  pathsByMunicipalityId: Record<string, string>;
}
