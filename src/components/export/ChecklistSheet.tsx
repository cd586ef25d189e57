import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { Text } from '@/components/kit/Text';
import type { ReviewedDay, ReviewedSighting } from '@/exports/checklistReview';
import { useChecklistReview } from '@/hooks/useChecklistReview';
import { useExportOptions } from '@/hooks/useExports';
import { t } from '@/i18n/t';
import type { DayChoices } from '@/types/exports';
import type { Trip } from '@/types/trip';

import { DayHeading } from './DayHeading';
import { ShareFooter } from './ShareFooter';
import { SightingRow } from './SightingRow';

/** A row without a sighting heads its day. */
type Row = { day: ReviewedDay; sighting?: ReviewedSighting };

function Opening({ isDemo }: { isDemo: boolean }) {
  return (
    <View className="gap-3">
      {isDemo && (
        <Note
          testID="checklist.demo"
          tone="warning"
          title={t('exporting.demoTitle')}
          message={t('exporting.demo')}
        />
      )}
      <Text variant="detail" tone="soft">
        {t('exporting.review')}
      </Text>
    </View>
  );
}

function Closing({ isDemo }: { isDemo: boolean }) {
  const { options, change } = useExportOptions();
  return (
    <View className="gap-2 border-t border-divider pt-3">
      <Text variant="detail" tone="soft">
        {t('exporting.leftOut')}
      </Text>
      <SwitchRow
        flush
        testID="checklist.scientificOnly"
        label={t('exporting.scientificOnly')}
        detail={t('exporting.scientificOnlyDetail')}
        value={options.scientificOnly}
        onChange={(scientificOnly) => change({ scientificOnly })}
      />
      {!isDemo && <Note title={t('exporting.uploadTitle')} message={t('exporting.upload')} />}
    </View>
  );
}

type Props = { trip: Trip; onBack(): void; onClose(): void };

export function ChecklistSheet({ trip, ...sheet }: Props) {
  const { query, days, speciesCount, choose, share } = useChecklistReview(trip.id);
  const list = useRef<FlashListRef<Row>>(null);
  const [tried, setTried] = useState(false);
  const rows = days.flatMap((day): Row[] => [
    { day },
    ...day.sightings.map((sighting) => ({ day, sighting })),
  ]);

  function submit(): void {
    const index = rows.findIndex(({ day }) => day.needsPlace);
    setTried(true);
    void (index < 0 ? share.run() : list.current?.scrollToIndex({ index, animated: true }));
  }

  function renderRow({ item: { day, sighting } }: { item: Row }) {
    const onChoose = (change: DayChoices) => choose(day.date, change);
    if (sighting) return <SightingRow sighting={sighting} onChoose={onChoose} />;
    return <DayHeading day={day} showError={tried} onChoose={onChoose} />;
  }

  const footer = query.data && (
    <ShareFooter
      discloses={t('exporting.checklistLocation')}
      label={
        speciesCount > 0
          ? t('exporting.shareChecklist', { count: speciesCount })
          : t('exporting.noneTicked')
      }
      disabled={speciesCount === 0}
      busy={share.busy}
      onPress={submit}
    />
  );

  return (
    <Sheet {...sheet} fill title={t('exporting.checklist')} footer={footer}>
      <Loaded query={query}>
        {() => (
          <List
            ref={list}
            testID="checklist.list"
            data={rows}
            keyExtractor={({ day, sighting }) => `${day.date} ${sighting?.taxonId}`}
            getItemType={({ sighting }) => (sighting ? 'sighting' : 'day')}
            renderItem={renderRow}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
            ListHeaderComponent={<Opening isDemo={trip.isDemo} />}
            ListFooterComponent={<Closing isDemo={trip.isDemo} />}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
