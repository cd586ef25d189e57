import { BackupSettings } from '@/components/backup/BackupSettings';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { SectionCard } from '@/components/kit/Section';
import { AnnouncementSettings } from '@/components/settings/AnnouncementSettings';
import { DemoSettings } from '@/components/settings/DemoSettings';
import { LifeListSettings } from '@/components/settings/LifeListSettings';
import { LocationSettings } from '@/components/settings/LocationSettings';
import { ModelSettings } from '@/components/settings/ModelSettings';
import { StandbySettings } from '@/components/settings/StandbySettings';
import { StorageSettings } from '@/components/settings/StorageSettings';
import { TaxaSettings } from '@/components/settings/TaxaSettings';
import { useModelStatus } from '@/hooks/useModelStatus';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen testID="settings.screen">
      <Loaded query={useModelStatus()}>
        {(models) => (
          <>
            {/* A phone that names no birds has nothing to announce. */}
            {models.state !== 'unsupported' && <AnnouncementSettings />}
            <LocationSettings />
            <StandbySettings />
            <SectionCard title={t('settings.camera')}>
              <ListRow
                testID="settings.camera"
                icon="camera"
                label={t('camera.title')}
                detail={t('settings.cameraDetail')}
                onPress={() => navigation.navigate('CameraSetup')}
              />
            </SectionCard>
            <LifeListSettings />
            <StorageSettings />
            <BackupSettings />
            <ModelSettings status={models} />
            <TaxaSettings />
            <DemoSettings />
            <SectionCard title={t('about.title')}>
              <ListRow
                testID="settings.about"
                icon="feather-alt"
                label={t('about.row')}
                detail={t('about.rowDetail')}
                onPress={() => navigation.navigate('About')}
              />
            </SectionCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
