import type { MapPoint } from '../prefectureMap';

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre. */
export type Box = MapPoint & Size;

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Covering a large obstacle, such as another label, costs more than covering several waypoints. */
function calculateOverlapCost(label: Box, obstacles: Box[]): number {
  return obstacles
    .filter((obstacle) => isOverlapping(label, obstacle))
    .reduce((area, { width, height }) => area + width * height, 0);
}

/** From the target to the label's centre, most preferred first. */
const DIRECTIONS = [
  [0, -1],
  [1, 0],
  [-1, 0],
  [0, 1],
  [-0.8, -1],
  [0.8, -1],
  [-0.8, 1],
  [0.8, 1],
] as const;

/** Returns the box next to `target` and within `mapWidth` that covers the least of `obstacles`. */
export function positionLabel(size: Size, target: Box, obstacles: Box[], mapWidth: number): Box {
  const clampX = (x: number): number =>
    Math.min(Math.max(x, size.width / 2), mapWidth - size.width / 2);
  const getCost = (box: Box): number => calculateOverlapCost(box, obstacles);
  return DIRECTIONS.map(([directionX, directionY]) => ({
    ...size,
    x: clampX(target.x + (directionX * (size.width + target.width)) / 2),
    y: target.y + (directionY * (size.height + target.height)) / 2,
  })).reduce((best, box) => (getCost(box) < getCost(best) ? box : best));
}
