import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Screen } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Segments } from '@/components/kit/Segments';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { Text } from '@/components/kit/Text';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import { importOptionsChanged } from '@/store/importSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { PAIR_CHOICES, type ImportScan } from '@/types/import';

import { destinationOf } from './importWords';
import { ScanCard } from './ScanCard';

type Props = { scan: ImportScan; onStarted(): void; onBack(): void };

function NothingFound({ scan, onBack }: Omit<Props, 'onStarted'>) {
  const advice = scan.source === 'library' ? 'imports.noneInLibrary' : 'imports.none';
  return (
    <Screen>
      <EmptyState
        compact
        testID="import.none"
        art="search"
        title={t('imports.noneTitle')}
        message={t(scan.failed > 0 ? 'imports.noneOpened' : advice)}
      >
        <Button testID="import.back" label={t('imports.chooseAgain')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}

export function ImportReview({ scan, onStarted, onBack }: Props) {
  const core = useCore();
  const dispatch = useAppDispatch();
  const options = useAppSelector((state) => state.importOptions);
  const estimate = useCoreQuery(
    ['imports.estimate', scan.id, options],
    ({ imports }) => imports.estimate(scan.id, options),
    ['storage'],
    { keepPrevious: true, fleeting: true },
  );
  const start = useAction(async () => {
    await core.imports.start(scan.id, options);
    onStarted();
  }, t('imports.startFailed'));

  if (scan.files === 0) return <NothingFound scan={scan} onBack={onBack} />;

  const pairs = t('imports.pairs', { count: scan.pairs });
  const footer = (
    <>
      <Button
        testID="import.start"
        size="main"
        icon="file-import"
        label={t('imports.start', { count: estimate.data?.files ?? scan.files })}
        busy={start.busy}
        onPress={start.run}
      />
      <Button
        testID="import.back"
        variant="text"
        label={t('imports.chooseAgain')}
        onPress={onBack}
      />
    </>
  );

  return (
    <Screen testID="import.review" footer={footer}>
      <Loaded query={estimate}>
        {(size) =>
          size && (
            <>
              <ScanCard scan={scan} estimate={size} />
              {size.shortBytes > 0 && (
                <Note
                  testID="import.tooBig"
                  tone="warning"
                  title={t('imports.tooBigTitle')}
                  message={t(
                    size.raws > 0 && !options.previewsOnly ? 'imports.tooBigRaw' : 'imports.tooBig',
                    { size: formatBytes(size.shortBytes) },
                  )}
                />
              )}
              <Note testID="import.destination" icon="book-open" message={destinationOf(scan)} />
              {scan.pairs > 0 && (
                <View className="gap-2">
                  <SectionHeading title={pairs} />
                  <Segments
                    testID="import.pairs"
                    label={pairs}
                    value={options.pairs}
                    options={PAIR_CHOICES.map((value) => ({
                      value,
                      label: t(`imports.choice.${value === 'jpeg' ? scan.pairedWith : value}`),
                    }))}
                    onChange={(choice) => dispatch(importOptionsChanged({ pairs: choice }))}
                  />
                  {options.pairs !== 'both' && (
                    <Text variant="detail" tone="soft">
                      {t('imports.pairsHint')}
                    </Text>
                  )}
                </View>
              )}
              {size.raws > 0 && (
                <RowCard>
                  <SwitchRow
                    testID="import.previewsOnly"
                    label={t('imports.previewsOnly')}
                    detail={t('imports.previewsOnlyHint')}
                    value={options.previewsOnly}
                    onChange={(previewsOnly) => dispatch(importOptionsChanged({ previewsOnly }))}
                  />
                </RowCard>
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
