import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);
export const RuntimeContext = createContext(null);

export const useServices = () => use(ServicesContext);

export const useRuntime = () => use(RuntimeContext);

export const useAppState = (selectValue) => useStore(useRuntime().store, selectValue);

export const useSettings = () => useAppState((state) => state.settings);
