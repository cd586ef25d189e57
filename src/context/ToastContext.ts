import { requiredContext } from './requiredContext';

export type ToastOptions = {
  tone?: 'plain' | 'error';
  action?: { label: string; onPress(): void };
  /** For screens whose controls reach high up from the bottom. */
  atTop?: boolean;
};

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const [ToastContext, useToast] = requiredContext<ShowToast>('Toast');
