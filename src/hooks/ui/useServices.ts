import { createContext, useContext } from 'react';
import type { AppServices } from '../../services/AppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
