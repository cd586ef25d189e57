import { useState } from 'react';

import { ListRow } from '@/components/kit/ListRow';
import { Note } from '@/components/kit/Note';
import { Pill } from '@/components/kit/Pill';
import { SectionCard } from '@/components/kit/Section';
import { Spinner } from '@/components/kit/Spinner';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useTaxaStatus } from '@/hooks/useTaxaStatus';
import { t } from '@/i18n/t';
import type { TaxaRefresh } from '@/taxa/taxaService';
import type { TaxonReview } from '@/types/taxon';

import { ReviewSheet } from './ReviewSheet';

const REVIEW_ICONS = { split: 'code-branch', lump: 'compress-alt', removed: 'minus' } as const;

function Outcome({ result, onRetry }: { result: TaxaRefresh; onRetry(): void }) {
  if (result.outcome !== 'failed') {
    return <Note testID="taxa.outcome" tone="success" message={t(`taxa.${result.outcome}`)} />;
  }
  const message = t(`taxa.failure.${result.reason}`);
  return <Note testID="taxa.outcome" tone="error" message={message} onRetry={onRetry} />;
}

export function TaxaSettings() {
  const core = useCore();
  const status = useTaxaStatus().data;
  const [result, setResult] = useState<TaxaRefresh | null>(null);
  const [reviewed, setReviewed] = useState<TaxonReview | null>(null);

  const refresh = useAction(async () => {
    setResult(null);
    setResult(await core.taxa.refresh());
  });

  return (
    <>
      <SectionCard
        title={t('taxa.title')}
        after={result && <Outcome result={result} onRetry={refresh.run} />}
      >
        {status && (
          <ListRow
            testID="taxa.edition"
            icon="book"
            label={status.title}
            detail={t('common.species', { count: status.speciesCount })}
          />
        )}
        {status?.reviews.map((review) => (
          <ListRow
            key={review.taxon.id}
            testID="taxa.review"
            icon={REVIEW_ICONS[review.kind]}
            label={review.taxon.commonName}
            detail={t(`taxa.kind.${review.kind}`)}
            right={<Pill tone="warning" label={t('taxa.review')} />}
            onPress={() => setReviewed(review)}
          />
        ))}
        <ListRow
          testID="taxa.refresh"
          icon="sync-alt"
          label={t('taxa.refresh')}
          right={refresh.busy ? <Spinner /> : null}
          onPress={refresh.run}
        />
      </SectionCard>
      {reviewed && <ReviewSheet review={reviewed} onClose={() => setReviewed(null)} />}
    </>
  );
}
