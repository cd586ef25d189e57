import { useCallback, useState, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type Question } from '@/context/ConfirmContext';
import { ToastContext, type ShowToast, type ToastOptions } from '@/context/ToastContext';
import { t } from '@/i18n/t';

import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';
import { Toast } from './Toast';

type Asked = Question & { resolve(agreed: boolean): void };
type Told = { id: number; message: string; options?: ToastOptions };

/** Gives the app its sheets, its questions (one at a time) and its toast (the latest). */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [[asked], setQuestions] = useState<Asked[]>([]);
  const [told, setTold] = useState<Told | null>(null);

  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => setQuestions((all) => [...all, { ...question, resolve }])),
    [],
  );
  const showToast = useCallback<ShowToast>(
    (message, options) => setTold((last) => ({ id: (last?.id ?? 0) + 1, message, options })),
    [],
  );
  const hideToast = useCallback(() => setTold(null), []);

  function answer(agreed: boolean) {
    setQuestions((all) => all.filter((question) => question !== asked));
    asked?.resolve(agreed);
  }

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={confirm}>
        <OverlayHost
          above={
            told && (
              <Toast key={told.id} message={told.message} {...told.options} onDone={hideToast} />
            )
          }
        >
          {children}
          {asked && (
            <Dialog
              testID="dialog"
              title={asked.title}
              message={asked.message}
              onClose={() => answer(false)}
              actions={[
                {
                  testID: 'dialog.confirm',
                  label: asked.confirmLabel,
                  variant: asked.destructive ? 'destructive' : 'filled',
                  onPress: () => answer(true),
                },
                {
                  testID: 'dialog.cancel',
                  label: asked.cancelLabel ?? t('common.cancel'),
                  onPress: () => answer(false),
                },
              ]}
            />
          )}
        </OverlayHost>
      </ConfirmContext>
    </ToastContext>
  );
}
