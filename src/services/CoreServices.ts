import type { QueryClient } from '@tanstack/react-query';
import type { AppConfig } from '../platform/AppConfig';
import type { PlatformServices } from '../platform/PlatformServices';
import type { Backend } from './backend/Backend';
import type { BackgroundJobs } from './BackgroundJobs';
import type { DeviceStatus } from './DeviceStatus';

/** The services that exist with or without an account. */
export interface CoreServices {
  config: AppConfig;
  platform: PlatformServices;
  backend: Backend;
  queryClient: QueryClient;
  device: DeviceStatus;
  backgroundJobs: BackgroundJobs;
}
