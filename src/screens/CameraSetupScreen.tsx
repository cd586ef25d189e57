import { LinkWarnings } from '@/components/camera/LinkWarnings';
import { LoginCard } from '@/components/camera/LoginCard';
import { MakerPicker } from '@/components/camera/MakerPicker';
import { SetupSteps } from '@/components/camera/SetupSteps';
import { TestCard } from '@/components/camera/TestCard';
import { TestFooter } from '@/components/camera/TestFooter';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Screen } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { useCameraSetup } from '@/hooks/useCameraSetup';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';
import { makerChosen } from '@/store/cameraSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';

export function CameraSetupScreen({ navigation }: ScreenProps<'CameraSetup'>) {
  const query = useCameraSetup();
  const maker = useAppSelector((state) => state.camera.maker);
  const dispatch = useAppDispatch();
  const footer = query.data && <TestFooter setup={query.data} onDone={navigation.goBack} />;

  return (
    <Screen testID="camera.screen" footer={footer}>
      <Loaded query={query}>
        {(setup) => (
          <>
            <LinkWarnings setup={setup} />
            <MakerPicker value={maker} onChange={(chosen) => dispatch(makerChosen(chosen))} />
            <Note
              testID="camera.bodies"
              icon="camera"
              title={t('cameraGuide.hasFtp')}
              message={t(`cameraGuide.${maker}.bodies`)}
            />
            <LoginCard login={setup.login} />
            <SectionHeading title={t('camera.steps')} />
            <SetupSteps maker={maker} port={setup.login.port} />
            <SectionHeading title={t('camera.test')} />
            <TestCard setup={setup} />
            <Note
              icon="sd-card"
              message={t('cameraGuide.noFtp')}
              action={{
                label: t('imports.open'),
                onPress: () => navigation.navigate('Import'),
                testID: 'camera.import',
              }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
