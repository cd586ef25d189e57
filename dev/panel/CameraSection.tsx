import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { SectionCard } from '@/components/kit/Section';
import { Segments } from '@/components/kit/Segments';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import type { Role } from '@/theme';

import { chooseFiles, upload } from '../browser/pickers';
import type { SampleName } from '../samples/catalog';
import type { PanelState, SectionProps } from './panelState';
import { SampleTile } from './SampleTile';
import { useDroppedFiles } from './useDroppedFiles';
import { panel } from './usePanel';

const MODES = [
  { value: 'sendSample', label: 'Sharp' },
  { value: 'sendSoft', label: 'Soft' },
  { value: 'sendBurst', label: 'Burst' },
  { value: 'sendDamaged', label: 'Broken' },
] as const;

type Mode = (typeof MODES)[number]['value'];

const SENDS: Record<Mode, string> = {
  sendSample: 'one shot',
  sendSoft: 'one shot with too slow a shutter',
  sendBurst: 'five frames, one of them soft',
  sendDamaged: 'a file that is cut short',
};

function whyUnnamed({ switches, modelsReady }: PanelState): string {
  if (switches.oldPhone) return ' An older phone keeps photos without naming them.';
  return modelsReady ? '' : ' Download the models in the app to get names.';
}

export function CameraSection({ state }: SectionProps) {
  const { address, port, user, password } = state.login;
  const [mode, setMode] = useState<Mode>('sendSample');
  const [report, setReport] = useState<{ text: string; tone: Role }>({
    text: 'Press a photo to shoot it.',
    tone: 'soft',
  });

  function send(what: string, work: () => Promise<void>): void {
    if (!address) {
      setReport({ text: 'The camera cannot reach the phone. Turn the hotspot on.', tone: 'error' });
      return;
    }
    setReport({ text: `Sending ${what}…`, tone: 'soft' });
    work().then(
      () => setReport({ text: `Sent ${what}.`, tone: 'success' }),
      (error: Error) => setReport({ text: `Not sent. ${error.message}`, tone: 'error' }),
    );
  }

  const shoot = (name: SampleName) => send(SENDS[mode], () => panel.camera[mode](name));

  function sendOwn(files: File[]): void {
    if (files.length === 0) return;
    const what = files.length === 1 ? 'your photo' : `your ${files.length} photos`;
    send(what, async () => panel.camera.sendOwn(await upload(files)));
  }

  const hovering = useDroppedFiles(sendOwn);

  return (
    <SectionCard title="Camera">
      <View className="gap-2 p-3">
        <Segments<Mode>
          testID="panel.mode"
          label="What to send"
          options={MODES}
          value={mode}
          onChange={setMode}
        />
        <View className="-mx-1 flex-row flex-wrap">
          {state.samples.map((name) => (
            <SampleTile key={name} name={name} onPress={() => shoot(name)} />
          ))}
        </View>
        <Touchable
          testID="panel.own"
          onPress={() => void chooseFiles({ multiple: true }).then(sendOwn)}
          className={clsx(
            'min-h-12 flex-row items-center justify-center gap-2 rounded-control border border-dashed border-outline px-3',
            hovering ? 'bg-tint' : 'bg-note',
          )}
        >
          <Icon name="images" size={16} tone="action" />
          <Text variant="label">Drop or choose your own photos</Text>
        </Touchable>
        <Text
          testID="panel.report"
          role="status"
          variant="detail"
          tone={report.tone}
          className="text-center"
        >
          {report.text}
          {report.tone === 'success' && whyUnnamed(state)}
        </Text>
      </View>
      {!!address && (
        <View className="px-4 py-3">
          <Text variant="caption" tone="soft">
            Shots go by FTP. Any FTP client can send too:
          </Text>
          <Text
            testID="panel.login"
            selectable
            variant="caption"
            style={{ fontFamily: 'monospace' }}
          >
            ftp://{user}:{password}@{address}:{port}
          </Text>
        </View>
      )}
    </SectionCard>
  );
}
