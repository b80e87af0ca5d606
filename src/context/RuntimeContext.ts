import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Platform } from '../platform/platform';
import type { Runtime } from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function usePlatform(): Platform {
  return useRuntime().platform;
}
