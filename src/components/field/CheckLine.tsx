import { useState } from 'react';
import { View } from 'react-native';

import { CleanUpSheet } from '@/components/cleanUp/CleanUpSheet';
import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Note } from '@/components/kit/Note';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { DownloadSheet } from '@/components/models/DownloadSheet';
import { useDevice } from '@/context/DeviceContext';
import { useAllowLocation } from '@/hooks/useAllowLocation';
import { useFieldChecks } from '@/hooks/useFieldChecks';
import { useModelStatus } from '@/hooks/useModelStatus';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import { checksToggled } from '@/store/fieldSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';

import { CheckBadge } from './CheckBadge';
import { headline, wordChecks, type Check, type Fix } from './checks';

function CheckRow({ check, fixes }: { check: Check; fixes: Record<Fix, () => void> }) {
  const { id, line, help, fix } = check;
  return (
    <View testID={`field.check.${id}`} className="flex-row gap-3 p-3">
      <CheckBadge check={check} />
      <View className="flex-1">
        <Text variant="strong">{line}</Text>
        <Text variant="detail" tone="soft">
          {help}
        </Text>
        {fix && (
          <Button
            testID={`field.fix.${id}`}
            variant="outlined"
            size="compact"
            label={t(`checks.fix.${fix}`)}
            onPress={fixes[fix]}
            className="mt-2 self-start"
          />
        )}
      </View>
    </View>
  );
}

/** Hotspot, camera, storage, location and models in one line, which opens to a fix for each. */
export function CheckLine() {
  const device = useDevice();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const allowLocation = useAllowLocation();
  const open = useAppSelector((state) => state.field.checksOpen);
  const [downloadOpen, setDownloadOpen] = useState(false);
  const [cleaning, setCleaning] = useState(false);
  const facts = useFieldChecks();
  const models = useModelStatus();

  if (facts.isError || models.isError) {
    const retry = () => Promise.all([facts.refetch(), models.refetch()]);
    return <Note tone="error" message={t('checks.failed')} onRetry={retry} />;
  }
  // Holds the line's place, so that nothing below it jumps.
  if (!facts.data || !models.data) return <View className="h-[50px]" />;

  const checks = wordChecks(facts.data, models.data);
  const { level, line } = headline(checks);
  const fixes = {
    systemSettings: () => device.openSystemSettings(),
    cameraSetup: () => navigation.navigate('CameraSetup'),
    freeUp: () => setCleaning(true),
    turnOnLocation: allowLocation.run,
    allowLocation: allowLocation.run,
    getModels: () => setDownloadOpen(true),
    showDownload: () => setDownloadOpen(true),
  };

  return (
    <>
      <RowCard>
        <Touchable
          testID="field.checks"
          aria-expanded={open}
          onPress={() => dispatch(checksToggled())}
          className="min-h-12 flex-row items-center gap-2 px-3 py-1"
        >
          <Text
            testID="field.checkLine"
            variant="label"
            tone={level === 'problem' ? 'warning' : 'ink'}
            className="flex-1"
          >
            {line}
          </Text>
          <View className="flex-row gap-0.5">
            {checks.map((check) => (
              <CheckBadge key={check.id} small check={check} />
            ))}
          </View>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={13} tone="hint" />
        </Touchable>
        {open && checks.map((check) => <CheckRow key={check.id} check={check} fixes={fixes} />)}
      </RowCard>
      {cleaning && <CleanUpSheet onClose={() => setCleaning(false)} />}
      {downloadOpen && (
        <DownloadSheet status={models.data} onClose={() => setDownloadOpen(false)} />
      )}
    </>
  );
}
