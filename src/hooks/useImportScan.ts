import { useEffect, useRef, useState } from 'react';

import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import type { Selection } from '@/ports/device';
import type { ImportScan } from '@/types/import';
import type { ImportSource } from '@/types/photo';

import { useAction } from './useAction';

/** Gives null when the user backs out. */
export type Select = () => Promise<Selection | null>;

/** Holds what the user picked, and lets go of its temporary copies once it is no longer shown. */
export function useImportScan() {
  const core = useCore();
  const toast = useToast();
  const [scan, setScan] = useState<ImportScan | null>(null);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      if (scan) core.imports.discard(scan.id).catch(console.warn);
    };
  }, [core, scan]);

  const look = useAction(async (source: ImportSource, select: Select) => {
    const selection = await select();
    if (!selection) return;
    const found = await core.imports.scan(source, selection);
    if (!found) toast(t('imports.tooMany'), { tone: 'error' });
    else if (isOpen.current) setScan(found);
    else await core.imports.discard(found.id);
  }, t('imports.pickFailed'));

  return { scan, look, clear: () => setScan(null) };
}
