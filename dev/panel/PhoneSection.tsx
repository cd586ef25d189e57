import { SectionCard } from '@/components/kit/Section';
import { Segments } from '@/components/kit/Segments';
import { SwitchRow } from '@/components/kit/SwitchRow';

import type { SectionProps } from './panelState';
import { WideRow } from './WideRow';

export const PHONE_SECTION_ID = 'phone-settings';

const STORAGE = [
  { value: 'ample', label: 'Plenty' },
  { value: 'low', label: 'Low' },
  { value: 'full', label: 'Full' },
] as const;

const PERMISSIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Deny' },
  { value: 'blocked', label: 'Never' },
] as const;

export function PhoneSection({ state: { switches }, set }: SectionProps) {
  return (
    <SectionCard id={PHONE_SECTION_ID} title="Phone settings">
      <SwitchRow
        testID="panel.hotspot"
        icon="broadcast-tower"
        label="Hotspot"
        value={switches.hotspot}
        onChange={(hotspot) => set({ hotspot })}
      />
      <SwitchRow
        testID="panel.wifi"
        icon="wifi"
        label="Wi-Fi"
        value={switches.wifi}
        onChange={(wifi) => set({ wifi })}
      />
      <WideRow title="Location permission">
        <Segments
          testID="panel.permission"
          label="Location permission"
          options={PERMISSIONS}
          value={switches.permission}
          onChange={(permission) => set({ permission })}
        />
      </WideRow>
      <WideRow title="Storage">
        <Segments
          testID="panel.storage"
          label="Storage"
          options={STORAGE}
          value={switches.storage}
          onChange={(storage) => set({ storage })}
        />
      </WideRow>
      <SwitchRow
        testID="panel.oldPhone"
        icon="mobile-alt"
        label="Older phone"
        detail="It cannot run the models. Switching restarts the app."
        value={switches.oldPhone}
        onChange={(oldPhone) => set({ oldPhone })}
      />
    </SectionCard>
  );
}
