import type { ComponentProps } from 'react';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { Page } from '@/components/kit/Screen';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

import { TopBar } from './Darkroom';

type Props = Pick<ComponentProps<typeof Loaded>, 'query'> & { title: string; message: string };

/** While a query loads, and when it fails or finds nothing. */
export function NothingToShow({ query, ...words }: Props) {
  const navigation = useAppNavigation();
  return (
    <>
      <TopBar />
      <Page>
        <Loaded query={query}>
          {() => (
            <EmptyState compact testID="stage.empty" art="search" {...words}>
              <Button variant="outlined" label={t('common.back')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </Loaded>
      </Page>
    </>
  );
}
