import type { MapPoint } from '../prefectureMap';

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre. */
export type Box = MapPoint & Size;

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Returns the first box above, beside or below `target` that is within `mapWidth` and unobstructed. */
export function positionLabel(size: Size, target: Box, obstacles: Box[], mapWidth: number): Box {
  const offsetX = (size.width + target.width) / 2;
  const offsetY = (size.height + target.height) / 2;
  const clampX = (x: number): number =>
    Math.min(Math.max(x, size.width / 2), mapWidth - size.width / 2);
  const above = { ...size, x: clampX(target.x), y: target.y - offsetY };
  const candidates = [
    above,
    { ...size, x: target.x + offsetX, y: target.y },
    { ...size, x: target.x - offsetX, y: target.y },
    { ...above, y: target.y + offsetY },
    { ...above, y: target.y - 2 * offsetY },
    { ...above, y: target.y + 2 * offsetY },
  ];
  const isFree = (box: Box): boolean =>
    box.x === clampX(box.x) && !obstacles.some((obstacle) => isOverlapping(box, obstacle));
  return candidates.find(isFree) ?? above;
}
