import { useState } from 'react';

import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/Section';
import { useBackUp, useRestore } from '@/hooks/useBackup';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';

import { BackUpSheet, SaveBackupSheet } from './BackUpSheets';
import { ProgressDialog, SetbackDialog } from './JobDialogs';
import { RestoreSheet } from './RestoreSheet';

function BackUpRow() {
  const [open, setOpen] = useState(false);
  const { stage, make, close } = useBackUp();
  const last = useCoreQuery(['backup.last'], (core) => core.backup.last(), ['storage']).data;
  const when = last && formatDateTime(last.madeAt, last.utcOffsetMin);

  function start(withCovers: boolean): void {
    setOpen(false);
    void make(withCovers);
  }

  return (
    <>
      <ListRow
        testID="settings.backUp"
        icon="archive"
        label={t('backup.backUp')}
        detail={when === null ? t('backup.never') : when && t('backup.last', { when })}
        onPress={() => setOpen(true)}
      />
      {open && <BackUpSheet onStart={start} onClose={() => setOpen(false)} />}
      {stage?.outcome === 'working' && <ProgressDialog firstStep={stage.step} />}
      {stage?.outcome === 'made' && <SaveBackupSheet made={stage} onClose={close} />}
      {stage?.outcome === 'stopped' && (
        <SetbackDialog title={t('backup.notBackedUp')} setback={stage} onClose={close} />
      )}
    </>
  );
}

function RestoreRow() {
  const { stage, choose, accept, decline, close } = useRestore();
  return (
    <>
      <ListRow
        testID="settings.restore"
        icon="history"
        label={t('backup.restore')}
        detail={t('backup.restoreDetail')}
        onPress={choose}
      />
      {stage?.outcome === 'working' && <ProgressDialog firstStep={stage.step} />}
      {stage?.outcome === 'offered' && (
        <RestoreSheet offer={stage.offer} onAccept={accept} onDecline={decline} />
      )}
      {stage?.outcome === 'stopped' && (
        <SetbackDialog title={t('backup.notRestored')} setback={stage} onClose={close} />
      )}
    </>
  );
}

export function BackupSettings() {
  return (
    <SectionCard title={t('backup.title')} footnote={t('backup.footnote')}>
      <BackUpRow />
      <RestoreRow />
    </SectionCard>
  );
}
