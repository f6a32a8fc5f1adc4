import { createContext, use, type ComponentType } from 'react';

import type { BillingService } from './billing';
import type { DeviceAdapters } from './device/types';

/** What an entry point hands to the app. */
export interface Dependencies extends DeviceAdapters {
  apiUrl: string;
  /** Absent in a build without a billing provider. */
  billingService?: BillingService;
  /** Rendered above every screen. */
  Overlay?: ComponentType;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext');
  return dependencies;
}
