import { createContext } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<PlatformAdapters | null>(null);

export function useAdapters(): PlatformAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
