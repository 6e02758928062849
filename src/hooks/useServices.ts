import {createContext, useContext} from 'react';
import type {LearnerStore} from '../storage/learnerStore';
import type {Services} from '../types/services';
import type {Settable} from '../utils/observable';

/** The services that were handed in, and the state that lives as long as they do. */
export interface AppServices extends Services {
  store: LearnerStore;
  reminderTrouble: Settable<'refused' | 'failed' | null>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useContext(ServicesContext)!;
}
