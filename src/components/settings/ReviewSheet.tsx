import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { ListRow } from '@/components/kit/ListRow';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useUndoToast } from '@/hooks/useUndoToast';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { TaxonName, TaxonReview } from '@/types/taxon';

type Props = { review: TaxonReview; onClose(): void };

/** What became of a photographed species in the newer list, and the choice to follow it. */
export function ReviewSheet({ review: { kind, taxon, successors }, onClose }: Props) {
  const core = useCore();
  const tell = useUndoToast();
  const navigation = useAppNavigation();
  const [chosen, setChosen] = useState(successors[0]);

  const accept = useAction(async ({ id, commonName }: TaxonName) => {
    const way = await core.taxa.acceptReview(taxon.id, id);
    onClose();
    tell(t('naming.renamed', { name: commonName }), () => core.names.undo(way));
  }, t('naming.failed'));

  const keep = useAction(() => core.taxa.dismissReview(taxon.id).then(onClose));

  function showPhotos() {
    onClose();
    navigation.navigate('Viewer', { filter: { taxonId: taxon.id } });
  }

  const footer = (
    <>
      {chosen && (
        <Button
          testID="taxa.accept"
          label={t('taxa.accept')}
          busy={accept.busy}
          onPress={() => accept.run(chosen)}
        />
      )}
      <Button testID="taxa.keep" variant="outlined" label={t('taxa.keep')} onPress={keep.run} />
    </>
  );

  return (
    <Sheet testID="taxa.sheet" title={taxon.commonName} onClose={onClose} footer={footer}>
      <Text tone="soft">{t(`taxa.explain.${kind}`)}</Text>
      <RowCard>
        {successors.map((successor) => (
          <CheckboxRow
            key={successor.id}
            radio
            testID="taxa.successor"
            label={successor.commonName}
            detail={successor.scientificName}
            checked={successor === chosen}
            onChange={() => setChosen(successor)}
          />
        ))}
        <ListRow
          testID="taxa.showPhotos"
          icon="images"
          label={t('taxa.showPhotos')}
          onPress={showPhotos}
        />
      </RowCard>
    </Sheet>
  );
}
