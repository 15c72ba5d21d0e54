import type { Course } from '../domain/course/course';
import type { PrefectureMap } from '../domain/prefectureMap';

export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  prefecture: { name: string; nameEn: string };
  /** Null when `prefecture/map.json` is absent. */
  map: PrefectureMap | null;
  /** Null when `prefecture/course.json` is absent. */
  course: Course | null;
  contactEmail: string;
  bloodPressurePageUrl: string;
  invitationPageUrl: string;
  appVersion: string;
  /** The app's page in this platform's store. */
  storeUrl: string;
}
