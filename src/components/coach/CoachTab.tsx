import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { EmptyState } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Page } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Text } from '@/components/kit/Text';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { Coaching } from '@/types/coach';
import type { PhotoFilter } from '@/types/photoFilter';

import { LessonCard } from './LessonCard';
import { SpeedsCard } from './SpeedsCard';

function Lead({ coaching, onOpen }: { coaching: Coaching; onOpen(filter: PhotoFilter): void }) {
  const lesser = coaching.causes.slice(1);
  return (
    <View className="gap-3">
      <LessonCard coaching={coaching} onOpen={(lostTo) => onOpen({ lostTo })} />
      {lesser.length > 0 && (
        <RowCard>
          {lesser.map(({ cause, frames }) => (
            <ListRow
              key={cause}
              testID="coach.lesserCause"
              label={t(`coach.cause.${cause}`)}
              detail={t('coach.share', { frames, lost: coaching.lost })}
              onPress={() => onOpen({ lostTo: cause })}
            />
          ))}
        </RowCard>
      )}
      <View>
        <SectionHeading title={t('coach.speeds')} />
        <Text variant="detail" tone="soft">
          {t('coach.guide')}
        </Text>
      </View>
    </View>
  );
}

export function CoachTab({ tripId }: { tripId: string }) {
  const navigation = useAppNavigation();
  const query = useCoreQuery(['journal.coach', tripId], (core) => core.journal.coach(tripId), [
    'photos',
  ]);
  const open = (filter: PhotoFilter) =>
    navigation.navigate('Viewer', { filter: { ...filter, tripId } });

  return (
    <Loaded query={query}>
      {(coaching) =>
        coaching.species.length === 0 ? (
          <Page>
            <EmptyState
              compact
              testID="coach.empty"
              art="camera"
              title={t('coach.emptyTitle')}
              message={t('coach.empty')}
            />
          </Page>
        ) : (
          <List
            testID="coach.list"
            data={coaching.species}
            keyExtractor={({ taxon }) => String(taxon.id)}
            contentContainerStyle={{ padding: 16, paddingTop: 4 }}
            ListHeaderComponent={<Lead coaching={coaching} onOpen={open} />}
            renderItem={({ item }) => (
              <View className="pt-3">
                <SpeedsCard species={item} onOpen={open} />
              </View>
            )}
          />
        )
      }
    </Loaded>
  );
}
