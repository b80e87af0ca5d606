import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

export type ToastKind = 'success' | 'error';

type ShowToast = (message: string, kind?: ToastKind) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly shows, and announces, the outcome of an action. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
