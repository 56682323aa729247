import {createContext, useContext} from 'react';

/** Holds `{QrCamera, DateTimePicker, clock}`. Thunks reach all other services. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
