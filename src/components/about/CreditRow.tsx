import { useState } from 'react';
import { Linking, View } from 'react-native';

import { licenceIn } from '@/about/credits';
import { Button } from '@/components/kit/Button';
import { Icon } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { Text } from '@/components/kit/Text';
import { useAction } from '@/hooks/useAction';
import { joinFacts, unbroken } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { Credit } from '@/types/credit';

function LinkButton({ kind, url }: { kind: 'source' | 'licence'; url: string }) {
  const open = useAction(() => Linking.openURL(url), t('about.linkFailed'));
  return (
    <Button
      testID={`credit.${kind}`}
      variant="outlined"
      size="compact"
      icon="external-link-alt"
      label={t(`about.${kind}`)}
      onPress={open.run}
    />
  );
}

/** A work with its author and licence. It opens to show the changes made and the links. */
export function CreditRow({ credit: { title, by, licence, note, url } }: { credit: Credit }) {
  const [open, setOpen] = useState(false);
  const known = licenceIn(licence);
  const terms = known ? licence?.replace(known.name, unbroken) : licence;
  return (
    <>
      <ListRow
        testID="credit.row"
        label={title}
        detail={joinFacts(by, terms)}
        aria-expanded={open}
        right={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} tone="hint" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View className="flex-row flex-wrap gap-2 px-4 pb-4">
          {!!note && (
            <Text testID="credit.note" variant="detail" selectable className="w-full">
              {note}
            </Text>
          )}
          {!!url && <LinkButton kind="source" url={url} />}
          {known && <LinkButton kind="licence" url={known.url} />}
        </View>
      )}
    </>
  );
}
