import {createContext, use} from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters, or their fakes, that the entry point passed to App. */
export function useServices() {
  return use(ServicesContext);
}
