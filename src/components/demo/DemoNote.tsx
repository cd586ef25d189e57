import { useState } from 'react';

import { Card } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { t } from '@/i18n/t';

import { DemoSheet } from './DemoSheet';

export function DemoNote({ tripId }: { tripId: string }) {
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <ListRow
        testID="demo.note"
        label={t('demo.noteTitle')}
        detail={t('demo.note')}
        onPress={() => setOpen(true)}
      />
      {open && <DemoSheet tripId={tripId} onClose={() => setOpen(false)} />}
    </Card>
  );
}
