import { Button } from '@/components/kit/Button';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';

export function RetryPhoto({ photoId }: { photoId: string }) {
  const core = useCore();
  const toast = useToast();

  const retry = useAction(async () => {
    await core.photos.retry([photoId]);
    // A file with no picture in it fails again at once, which would look like a dead button.
    const photo = await core.photos.get(photoId);
    if (photo?.analysisState !== 'failed') return;
    const absent = photo.error === 'notOnPhone';
    toast(t(absent ? 'photo.error.notOnPhone' : 'field.stillDamaged'), { tone: 'error' });
  });

  return (
    <Button
      testID="feed.retry"
      variant="text"
      size="compact"
      icon="redo"
      label={t('common.retry')}
      busy={retry.busy}
      onPress={retry.run}
    />
  );
}
