import { requiredContext } from './requiredContext';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

/** Resolves to false when the user cancels, taps outside or goes back. */
export type Confirm = (question: Question) => Promise<boolean>;

export const [ConfirmContext, useConfirm] = requiredContext<Confirm>('Confirm');
