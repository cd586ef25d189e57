import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useClockShifts } from '@/hooks/useClockShifts';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { shiftWords } from '@/i18n/clockWords';
import { joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';

import type { ClockShift, TripBody } from '@/types/cameraClock';

import { ClockShiftForm } from './ClockShiftForm';

function ShiftRow({ shift }: { shift: ClockShift }) {
  const { undo } = useClockShifts();
  return (
    <ListRow
      testID="clock.made"
      label={shiftWords(shift.shiftMs)}
      detail={joinFacts(shift.cameraModel, t('common.photos', { count: shift.photos }))}
      right={
        <Button
          testID="clock.undo"
          variant="outlined"
          size="compact"
          label={t('common.undo')}
          busy={undo.busy}
          onPress={() => undo.run(shift.id)}
        />
      }
    />
  );
}

function NewShift({ bodies, onDone }: { bodies: TripBody[]; onDone(): void }) {
  const keyOf = (body: TripBody) => `${body.cameraModel} ${body.cameraSerial}`;
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = bodies.find((body) => keyOf(body) === chosenKey) ?? bodies[0];
  if (!chosen) return <Text tone="soft">{t('cameraClock.noDates')}</Text>;
  return (
    <>
      {bodies.length > 1 && (
        <RowCard>
          {bodies.map((body) => (
            <CheckboxRow
              key={keyOf(body)}
              radio
              testID="clock.body"
              label={body.cameraModel ?? t('cameraClock.unknownCamera')}
              detail={
                body.cameraSerial ? t('cameraClock.serial', { serial: body.cameraSerial }) : ''
              }
              checked={body === chosen}
              onChange={() => setChosenKey(keyOf(body))}
            />
          ))}
        </RowCard>
      )}
      <ClockShiftForm key={`${keyOf(chosen)} ${chosen.takenAt}`} body={chosen} onDone={onDone} />
    </>
  );
}

/** The shifts that hold in a trip, each with its Undo, and a form for another. */
export function CameraClockSheet({ tripId, onClose }: { tripId: string; onClose(): void }) {
  const clocks = useCoreQuery(
    ['cameraClock.ofTrip', tripId],
    ({ cameraClock }) => Promise.all([cameraClock.bodies(tripId), cameraClock.shifts(tripId)]),
    ['trips'],
  );
  return (
    <Sheet testID="clock.sheet" title={t('cameraClock.title')} onClose={onClose}>
      <Loaded query={clocks}>
        {([bodies, shifts]) => (
          <>
            {shifts.length > 0 && (
              <RowCard>
                {shifts.map((shift) => (
                  <ShiftRow key={shift.id} shift={shift} />
                ))}
              </RowCard>
            )}
            <NewShift bodies={bodies} onDone={onClose} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
