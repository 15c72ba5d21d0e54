/* eslint-disable @typescript-eslint/no-require-imports --
   Metro bundles without a missing file only if `require` is called directly in a `try` block. */
import type { Course } from '../domain/course/course';
import type { PrefectureMap } from '../domain/prefectureMap';

export function readPrefectureMap(): PrefectureMap | null {
  try {
    return require('../../prefecture/map.json') as PrefectureMap;
  } catch {
    return null;
  }
}

export function readCourse(): Course | null {
  try {
    return require('../../prefecture/course.json') as Course;
  } catch {
    return null;
  }
}
