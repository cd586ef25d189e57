import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Page, Screen } from '@/components/kit/Screen';
import { Confetti } from '@/components/lifeList/Confetti';
import { ConfirmAllSure } from '@/components/lifeList/ConfirmAllSure';
import { LiferCard } from '@/components/lifeList/LiferCard';
import { useLifeCounts, usePendingLifers } from '@/hooks/useLifeList';
import { useVerdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';

const PAGE_SIZE = 12;

export function PendingLifersScreen({ navigation }: ScreenProps<'PendingLifers'>) {
  const verdicts = useVerdicts();
  const query = usePendingLifers(PAGE_SIZE);
  const { pending: count = 0, sure = 0 } = useLifeCounts().data ?? {};
  const title = count > 0 ? t('lifeList.pending', { count }) : t('lifeList.pendingTitle');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Screen
      testID="pending.screen"
      scroll={false}
      footer={sure > 0 && <ConfirmAllSure size="main" count={sure} verdicts={verdicts} />}
    >
      <Loaded query={query}>
        {(lifers) =>
          lifers.length === 0 ? (
            <Page>
              <EmptyState
                testID="pending.empty"
                art="bird"
                title={t('lifeList.allDecidedTitle')}
                message={t('lifeList.allDecided')}
              >
                <Button
                  testID="pending.done"
                  label={t('lifeList.backToList')}
                  onPress={navigation.goBack}
                />
              </EmptyState>
            </Page>
          ) : (
            <List
              testID="pending.list"
              data={lifers}
              keyExtractor={(lifer) => String(lifer.taxonId)}
              contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
              onEndReached={query.loadMore}
              onEndReachedThreshold={2}
              renderItem={({ item }) => (
                <View className="pb-3">
                  <LiferCard lifer={item} verdicts={verdicts} />
                </View>
              )}
            />
          )
        }
      </Loaded>
      <Confetti cheers={verdicts.cheers} />
    </Screen>
  );
}
