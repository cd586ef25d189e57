import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Page } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { SearchField } from '@/components/kit/TextField';
import { Touchable } from '@/components/kit/Touchable';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useRename, type NewName } from '@/hooks/useRename';
import { formatPercent } from '@/i18n/format';
import { t } from '@/i18n/t';

type Name = NonNullable<NewName> & { scientificName: string; confidence?: number };
type Choosing = { disabled: boolean; onChoose(name: NewName): void };

const LEAST_SHOWN_CONFIDENCE = 0.01;

function Names({ names, disabled, onChoose }: Choosing & { names: Name[] }) {
  return (
    <RowCard>
      {names.map(({ taxonId, commonName, scientificName, confidence = 0 }) => (
        <Touchable
          key={taxonId}
          testID="rename.name"
          disabled={disabled}
          onPress={() => onChoose({ taxonId, commonName })}
          className="min-h-14 flex-row items-center gap-3 px-4 py-2"
        >
          <View className="flex-1">
            <Text variant="strong">{commonName}</Text>
            <Text variant="latin" tone="soft">
              {scientificName}
            </Text>
          </View>
          {confidence >= LEAST_SHOWN_CONFIDENCE && (
            <Text variant="label" tone="soft" tabular>
              {formatPercent(confidence)}
            </Text>
          )}
        </Touchable>
      ))}
    </RowCard>
  );
}

function Matches({ query, ...choosing }: Choosing & { query: string }) {
  const found = useCoreQuery(['taxa.search', query], (core) => core.taxa.search(query), ['taxa'], {
    keepPrevious: true,
    fleeting: true,
  });
  return (
    <Loaded query={found}>
      {(taxa) =>
        taxa.length > 0 ? (
          <Names {...choosing} names={taxa.map((taxon) => ({ ...taxon, taxonId: taxon.id }))} />
        ) : (
          <Text testID="rename.none" tone="soft">
            {t('naming.noMatch', { query })}
          </Text>
        )
      }
    </Loaded>
  );
}

type Props = {
  onClose(): void;
  /** Nothing can be chosen while this is empty. */
  detectionIds: string[];
  candidates: Name[];
  onRenamed?(name: NewName): void;
  /** Shown above the search, such as a choice of what to rename. */
  children?: ReactNode;
};

function Chooser({ detectionIds, candidates, onClose, onRenamed, children }: Props) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const rename = useRename((name) => {
    onClose();
    onRenamed?.(name);
  });
  const choosing: Choosing = {
    disabled: rename.busy || detectionIds.length === 0,
    onChoose: (name) => rename.run(detectionIds, name),
  };

  return (
    <>
      <View className="gap-2 px-4 pb-1">
        {children}
        <SearchField
          testID="rename.search"
          label={t('naming.search')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <Page>
        {query ? (
          <Matches {...choosing} query={query} />
        ) : (
          <>
            {candidates.length > 0 ? (
              <>
                <SectionHeading title={t('naming.likely')} />
                <Names {...choosing} names={candidates} />
              </>
            ) : (
              <Text tone="soft">{t('naming.hint')}</Text>
            )}
            <RowCard>
              <ListRow
                testID="rename.notABird"
                icon="ban"
                label={t('naming.notABird')}
                detail={t('naming.notABirdDetail')}
                right={null}
                disabled={choosing.disabled}
                onPress={() => choosing.onChoose(null)}
              />
            </RowCard>
          </>
        )}
      </Page>
    </>
  );
}

export function RenameSheet(props: Props) {
  return (
    <Sheet fill testID="rename" title={t('naming.title')} onClose={props.onClose}>
      <Chooser {...props} />
    </Sheet>
  );
}
