import * as Clipboard from 'expo-clipboard';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { Sheet } from '@/components/kit/Sheet';
import { Text, textStyles } from '@/components/kit/Text';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';

const MONOSPACE = { fontFamily: textStyles.mono.fontFamily };

function Log({ text }: { text: string }) {
  if (!text) {
    const message = t('camera.log.emptyHelp');
    return <EmptyState compact art="camera" title={t('camera.log.empty')} message={message} />;
  }
  return (
    <>
      <Text variant="detail" tone="soft">
        {t('camera.log.about')}
      </Text>
      <View className="rounded-control bg-note p-3">
        <Text testID="camera.log" selectable variant="caption" style={MONOSPACE}>
          {text}
        </Text>
      </View>
    </>
  );
}

export function LogSheet({ onClose }: { onClose(): void }) {
  const toast = useToast();
  const log = useCoreQuery(['camera.log'], async (core) => (await core.camera.log()).join('\n'), [
    'camera',
  ]);
  const copy = useAction(async () => {
    // Most commands change no status, so the lines on screen can be behind.
    const { data = '' } = await log.refetch();
    if (!(await Clipboard.setStringAsync(data))) throw new Error('The clipboard refused the log.');
    toast(t('camera.log.copied'), { atTop: true });
  });

  return (
    <Sheet
      title={t('camera.log.title')}
      onClose={onClose}
      footer={
        !!log.data && (
          <Button
            testID="camera.copyLog"
            icon="copy"
            label={t('camera.log.copy')}
            onPress={copy.run}
          />
        )
      }
    >
      <Loaded query={log}>{(text) => <Log text={text} />}</Loaded>
    </Sheet>
  );
}
