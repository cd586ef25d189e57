import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/kit/Icon';
import { Segments } from '@/components/kit/Segments';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import type { Zoom } from '@/hooks/useZoom';
import { t } from '@/i18n/t';
import { ZOOM_MODES } from '@/rules/zoom';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { focusPointToggled } from '@/store/viewerSlice';

type ToolProps = {
  icon: IconName;
  label: string;
  /** What a screen reader says, where the label is cut short. */
  spoken?: string;
  /** Given for a switch. */
  on?: boolean;
  onPress(): void;
  disabled?: boolean;
  testID: string;
};

export function Tool({ icon, label, spoken = label, on, onPress, ...touchable }: ToolProps) {
  const tone = on ? 'onAction' : 'ink';
  return (
    <Touchable
      {...touchable}
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={spoken}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 min-w-12 items-center justify-center gap-0.5 rounded-control px-1 pt-1',
        on ? 'bg-action' : 'bg-header',
      )}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = {
  zoom: Zoom;
  xray: boolean;
  onXray(on: boolean): void;
  /** X-Ray then has nothing to show. */
  noBird?: boolean;
  children?: ReactNode;
  testID: string;
};

/** The zoom modes and the overlays. */
export function Tools({ zoom, xray, onXray, noBird, children, testID }: Props) {
  const dispatch = useAppDispatch();
  const focusPoint = useAppSelector((state) => state.viewer.focusPoint);
  return (
    <View className="flex-row items-center gap-1">
      <Segments
        testID={`${testID}.zoom`}
        label={t('viewer.zoom')}
        options={ZOOM_MODES.map((value) => ({ value, label: t(`viewer.zoom.${value}`) }))}
        value={zoom.mode}
        onChange={zoom.setMode}
        className="mr-1 flex-1"
      />
      <Tool
        testID={`${testID}.xray`}
        icon="eye"
        label={t('viewer.xray')}
        on={xray}
        disabled={noBird}
        onPress={() => onXray(!xray)}
      />
      <Tool
        testID={`${testID}.focusPoint`}
        icon="crosshairs"
        label={t('viewer.focusShort')}
        spoken={t('viewer.focusPoint')}
        on={focusPoint}
        onPress={() => dispatch(focusPointToggled())}
      />
      {children}
    </View>
  );
}
