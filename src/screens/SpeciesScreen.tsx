import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { CountTile } from '@/components/kit/CountTile';
import { Loaded } from '@/components/kit/LoadState';
import { Page, Screen } from '@/components/kit/Screen';
import { Confetti } from '@/components/lifeList/Confetti';
import { BestShots } from '@/components/species/BestShots';
import { SpeciesActions } from '@/components/species/SpeciesActions';
import { SpeciesFacts } from '@/components/species/SpeciesFacts';
import { SpeciesHero } from '@/components/species/SpeciesHero';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useLeaveWhenGone } from '@/hooks/useLeaveWhenGone';
import { useVerdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';
import type { Frame } from '@/types/frame';
import type { SpeciesRecord } from '@/types/lifeList';

function Counts({ photos, trips, bestScore }: SpeciesRecord) {
  return (
    <View testID="species.counts" className="flex-row gap-2">
      <CountTile value={photos} label={t('species.photos', { count: photos })} />
      <CountTile value={trips} label={t('species.trips', { count: trips })} />
      <CountTile value={bestScore ?? '–'} label={t('species.bestScore')} />
    </View>
  );
}

export function SpeciesScreen({ route, navigation }: ScreenProps<'Species'>) {
  const { taxonId } = route.params;
  const verdicts = useVerdicts();
  const query = useCoreQuery(
    ['lifeList.species', taxonId],
    (core) => core.lifeList.species(taxonId),
    ['lifeList', 'photos'],
  );
  const title = query.data?.commonName;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useLeaveWhenGone(query);

  const open = (frame: Frame) =>
    navigation.navigate('Viewer', { filter: { taxonId }, photoId: frame.id });

  return (
    <Screen
      testID="species.screen"
      scroll={false}
      footer={query.data && <SpeciesActions species={query.data} verdicts={verdicts} />}
    >
      <Loaded query={query}>
        {(species) =>
          species && (
            <Page>
              <SpeciesHero species={species} onOpen={open} />
              <Counts {...species} />
              <BestShots species={species} onOpen={open} />
              <SpeciesFacts species={species} onOpen={open} />
              {species.state === 'confirmed' && (
                <Button
                  testID="species.dismiss"
                  variant="destructive"
                  label={t('species.remove')}
                  busy={verdicts.dismiss.busy}
                  onPress={() => verdicts.dismiss.run(species)}
                />
              )}
            </Page>
          )
        }
      </Loaded>
      <Confetti cheers={verdicts.cheers} />
    </Screen>
  );
}
