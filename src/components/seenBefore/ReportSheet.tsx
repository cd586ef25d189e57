import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { CountTile } from '@/components/kit/CountTile';
import { List } from '@/components/kit/List';
import { Note } from '@/components/kit/Note';
import { Pill } from '@/components/kit/Pill';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import type { ListedBird, ListedName, ListReport, Split } from '@/types/seenBefore';

import { SplitCard } from './SplitCard';

const PARTS = ['added', 'splits', 'unmatched', 'skipped'] as const;
type Part = (typeof PARTS)[number];

const NEEDING_A_LOOK: Part[] = ['splits', 'unmatched'];

function NameRow({ commonName, scientificName, skipped }: ListedName & Partial<ListedBird>) {
  return (
    <View testID="listReport.name" className="mx-4 border-t border-divider py-2.5">
      <Text variant="strong">{commonName || scientificName}</Text>
      {!!(commonName && scientificName) && (
        <Text variant="latin" tone="soft">
          {scientificName}
        </Text>
      )}
      {skipped && <Pill label={t(`seenBefore.skip.${skipped}`)} className="pt-1" />}
    </View>
  );
}

function summaryOf({ added, known }: ListReport): string {
  const count = added.length;
  const news = count > 0 ? t('seenBefore.added', { count }) : t('seenBefore.nothingNew');
  return known > 0 ? `${news} ${t('seenBefore.known', { count: known })}` : news;
}

export function ReportSheet({ report, onClose }: { report: ListReport; onClose(): void }) {
  const [shown, setShown] = useState(
    NEEDING_A_LOOK.find((part) => report[part].length > 0) ?? 'added',
  );
  const items = report[shown];
  return (
    <Sheet
      fill
      testID="listReport"
      title={t('seenBefore.reportTitle')}
      onClose={onClose}
      footer={<Button testID="listReport.done" label={t('common.done')} onPress={onClose} />}
    >
      <List<ListedName | Split>
        data={items}
        getItemType={() => shown}
        renderItem={({ item }) =>
          'listed' in item ? <SplitCard {...item} /> : <NameRow {...item} />
        }
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            <Note
              testID="listReport.summary"
              tone={report.added.length > 0 ? 'success' : 'info'}
              message={summaryOf(report)}
            />
            <View className="flex-row gap-2">
              {PARTS.map((part) => (
                <CountTile
                  key={part}
                  testID={`listReport.${part}`}
                  value={report[part].length}
                  label={t(`seenBefore.tab.${part}`)}
                  selected={part === shown}
                  onPress={() => setShown(part)}
                />
              ))}
            </View>
            <Text variant="detail" tone="soft">
              {t(`seenBefore.${items.length > 0 ? 'about' : 'none'}.${shown}`)}
            </Text>
          </View>
        }
      />
    </Sheet>
  );
}
