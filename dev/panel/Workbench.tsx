import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { fonts } from '@/components/kit/fonts';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { ThemeScope } from '@/components/kit/ThemeScope';
import { Touchable } from '@/components/kit/Touchable';
import { useSystemPalette } from '@/context/PaletteContext';

import { BrowserApp } from '../browser/BrowserApp';
import { OPEN_SETTINGS_EVENT } from '../browser/device';
import { ROUTES } from '../host/routes';
import { DevPanel } from './DevPanel';
import { PHONE_SECTION_ID } from './PhoneSection';
import { usePanel } from './usePanel';
import { useVoice } from './useVoice';

const BESIDE_FROM_WIDTH = 860;
const TWO_COLUMNS_FROM_WIDTH = 1200;

/** A frame of its own gives the app a phone's window, so its sheets and sizes are a phone's. */
function PhoneFrame() {
  return (
    <View className="justify-center py-5 pl-8 pr-3">
      <View className="max-h-[868px] w-[414px] flex-1 rounded-[40px] border-2 border-ochre-600 bg-black p-2.5 shadow-2xl">
        <iframe title="Pinfeather" src={ROUTES.app} className="flex-1 rounded-[28px] border-0" />
      </View>
    </View>
  );
}

function FoldBar({ open, onToggle }: { open: boolean; onToggle(): void }) {
  return (
    <ThemeScope palette="lead" className="bg-page">
      <Touchable
        testID="panel.toggle"
        aria-expanded={open}
        onPress={onToggle}
        className="h-11 flex-row items-center justify-center gap-2"
      >
        <Icon name={open ? 'feather-alt' : 'camera'} size={14} tone="action" />
        <Text variant="label">{open ? 'Back to the app' : 'Dev panel: camera and phone'}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} tone="action" />
      </Touchable>
    </ThemeScope>
  );
}

/** The front page: the app with the dev panel beside it, or folded above it in a narrow window. */
export function Workbench() {
  const { width } = useWindowDimensions();
  const palette = useSystemPalette();
  const [open, setOpen] = useState(false);
  const panel = usePanel();
  useFonts(fonts);
  useVoice(panel.state?.lines);

  useEffect(() => {
    function showPhoneSettings(): void {
      setOpen(true);
      requestAnimationFrame(() => {
        const section = document.getElementById(PHONE_SECTION_ID);
        section?.scrollIntoView({ behavior: 'smooth', block: 'center' });
        section?.animate({ opacity: [1, 0.4, 1] }, 900);
      });
    }
    window.addEventListener(OPEN_SETTINGS_EVENT, showPhoneSettings);
    return () => window.removeEventListener(OPEN_SETTINGS_EVENT, showPhoneSettings);
  }, []);

  if (width >= BESIDE_FROM_WIDTH) {
    return (
      <ThemeScope palette={palette} className="flex-1 flex-row justify-center bg-page">
        <PhoneFrame />
        <View className="max-w-[900px] flex-1">
          <DevPanel {...panel} twoColumns={width >= TWO_COLUMNS_FROM_WIDTH} />
        </View>
      </ThemeScope>
    );
  }
  return (
    <ThemeScope palette={palette} className="flex-1 bg-page">
      <FoldBar open={open} onToggle={() => setOpen(!open)} />
      <View className="flex-1">
        <View inert={open} className="flex-1">
          <BrowserApp />
        </View>
        {open && (
          <View className="absolute inset-0 bg-page">
            <DevPanel {...panel} twoColumns={false} />
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
