import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Components get the device services here; thunks get them as `extra.services`. */
export const useServices = () => useContext(ServicesContext);
