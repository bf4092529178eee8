import type { Services } from '@state/services';
import { useRequiredContext } from '@ui/useRequiredContext';
import { createContext } from 'react';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
