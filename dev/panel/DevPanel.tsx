import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { Note } from '@/components/kit/Note';

import { CameraSection } from './CameraSection';
import type { SectionProps } from './panelState';
import { PhoneSection } from './PhoneSection';
import { PocketSection } from './PocketSection';
import { TroubleSection } from './TroubleSection';
import { panel, type Panel } from './usePanel';
import { WalkSection } from './WalkSection';
import { Welcome } from './Welcome';

type Props = Panel & { twoColumns: boolean };

export function DevPanel({ state, problem, connected, act, twoColumns }: Props) {
  const section: SectionProps | null = state && { state, set: (change) => act(panel.set(change)) };
  const column = clsx('gap-3', twoColumns && 'flex-1');
  return (
    <View testID="panel" role="complementary" aria-label="Dev panel" className="flex-1">
      {!connected && (
        <Note
          tone="warning"
          title="Reconnecting"
          message="The app is restarting, or npm run dev has stopped. This page reloads when it is back."
          className="mx-5 mt-5"
        />
      )}
      {connected && !!problem && <Note tone="error" message={problem} className="mx-5 mt-5" />}
      {section && (
        <ScrollView contentContainerClassName="grow justify-center gap-3 p-5">
          <Welcome {...section} />
          <View className={twoColumns ? 'flex-row gap-5' : 'gap-3'}>
            <View className={column}>
              <CameraSection {...section} />
              <WalkSection {...section} onAdvance={(ms) => act(panel.advanceClock(ms))} />
            </View>
            <View className={column}>
              <PocketSection {...section} />
              <PhoneSection {...section} />
            </View>
          </View>
          <TroubleSection {...section} onRestart={() => act(panel.restartApp())} />
        </ScrollView>
      )}
    </View>
  );
}
