import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { formatCount, formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { RestoreOffer } from '@/types/backup';

const COUNTS = ['trips', 'photos', 'species'] as const;

function Comparison({ backup, phone }: RestoreOffer) {
  return (
    <Card className="gap-2">
      <View aria-hidden className="flex-row gap-2">
        <View className="flex-1" />
        {[t('backup.onPhone'), t('backup.inBackup')].map((side) => (
          <Text key={side} variant="label" tone="soft" className="flex-1 text-right">
            {side}
          </Text>
        ))}
      </View>
      {COUNTS.map((count) => (
        <View
          key={count}
          accessible
          testID={`restore.${count}`}
          aria-label={t('backup.compared', {
            what: t(`backup.count.${count}`),
            backup: backup[count],
            phone: phone[count],
          })}
          className="flex-row gap-2"
        >
          <Text className="flex-1">{t(`backup.count.${count}`)}</Text>
          <Text tabular tone="soft" className="flex-1 text-right">
            {formatCount(phone[count])}
          </Text>
          <Text tabular variant="strong" className="flex-1 text-right">
            {formatCount(backup[count])}
          </Text>
        </View>
      ))}
    </Card>
  );
}

type Props = { offer: RestoreOffer; onAccept(): void; onDecline(): void };

export function RestoreSheet({ offer, onAccept, onDecline }: Props) {
  const { madeAt, utcOffsetMin, backup, phone, lostPhotos, keptPhotos } = offer;
  const replaces = phone.trips > 0;
  const files = [
    keptPhotos > 0 && t('backup.kept', { count: keptPhotos }),
    keptPhotos < backup.photos && t('backup.previews'),
  ].filter(Boolean);

  return (
    <Sheet
      testID="restore.sheet"
      title={t('backup.question')}
      onClose={onDecline}
      footer={
        <>
          <Button
            testID="restore.confirm"
            size="main"
            variant={replaces ? 'destructive' : 'filled'}
            label={t(replaces ? 'backup.replace' : 'backup.confirm')}
            onPress={onAccept}
          />
          <Button
            testID="restore.cancel"
            variant="text"
            label={t('common.cancel')}
            onPress={onDecline}
          />
        </>
      }
    >
      <Text variant="strong">
        {t('backup.made', { when: formatDateTime(madeAt, utcOffsetMin) })}
      </Text>
      {lostPhotos > 0 && (
        <Note
          testID="restore.lost"
          tone="warning"
          title={t('backup.lost', { count: lostPhotos })}
          message={t('backup.lostDetail', { count: lostPhotos })}
        />
      )}
      <Comparison {...offer} />
      <Text tone="soft">{t('backup.replaces')}</Text>
      {files.length > 0 && <Note testID="restore.files" icon="images" message={files.join(' ')} />}
    </Sheet>
  );
}
