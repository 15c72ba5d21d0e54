export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  prefecture: { name: string; nameEn: string };
  contactEmail: string;
  bloodPressurePageUrl: string;
  appVersion: string;
}
