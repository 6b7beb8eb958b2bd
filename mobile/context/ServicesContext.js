import { createContext, useContext } from 'react';

/** The object that the entry point built with services/createServices.js. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
