import { useState } from 'react';

import { Dialog } from '@/components/kit/Dialog';
import { TextField } from '@/components/kit/TextField';
import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { TRIP_NAME_LENGTH } from '@/rules/tripName';
import type { Trip } from '@/types/trip';

export function RenameTripDialog({ trip, onClose }: { trip: Trip; onClose(): void }) {
  const core = useCore();
  const confirm = useConfirm();
  const [name, setName] = useState(trip.title);

  const save = useAction(async () => {
    await core.trips.rename(trip.id, name);
    onClose();
  }, t('common.saveFailed'));

  /** A tap outside may only have been meant to put the keyboard away. */
  async function leave() {
    const question = {
      title: t('journal.discardTitle'),
      confirmLabel: t('journal.discard'),
      cancelLabel: t('journal.keepEditing'),
    };
    if (name === trip.title || (await confirm(question))) onClose();
  }

  return (
    <Dialog
      onClose={leave}
      title={t('journal.rename')}
      actions={[
        { testID: 'trip.saveName', label: t('common.save'), busy: save.busy, onPress: save.run },
        { label: t('common.cancel'), onPress: onClose },
      ]}
    >
      <TextField
        testID="trip.name"
        autoFocus
        label={t('journal.name')}
        hint={t('journal.nameHint', { name: tripTitle({ ...trip, title: '' }) })}
        maxLength={TRIP_NAME_LENGTH}
        enterKeyHint="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
      />
    </Dialog>
  );
}
