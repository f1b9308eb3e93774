import { createContext, type ReactNode, use } from 'react';
import type { AppServices } from './appServices';

const ServicesContext = createContext<AppServices | null>(null);

interface Props {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}
