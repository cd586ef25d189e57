import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/t';

import { FeatherMark } from './art/FeatherMark';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Appear, Pulse } from './motion';
import { Note } from './Note';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }) {
  return (
    <View
      accessible
      aria-busy
      aria-label={message ?? t('common.loading')}
      testID="loading"
      className="grow items-center justify-center gap-3 p-8"
    >
      <Appear>
        <Pulse>
          <FeatherMark size={56} tone="accent" />
        </Pulse>
      </Appear>
      {!!message && (
        <Text tone="soft" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

type ErrorProps = { title?: string; message?: string; onRetry(): void };

export function ErrorState({
  title = t('common.loadFailedTitle'),
  message = t('common.loadFailed'),
  onRetry,
}: ErrorProps) {
  return (
    <EmptyState compact testID="error" art="feather" title={title} message={message}>
      <Button
        testID="error.retry"
        variant="outlined"
        icon="redo"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

type LoadedProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
};

/** Shows a query's data, and until then that it is loading or has failed. */
export function Loaded<Data>({ query: { data, isError, refetch }, children }: LoadedProps<Data>) {
  if (data === undefined) return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      {isError && (
        <Note
          testID="stale"
          tone="error"
          message={t('common.refreshFailed')}
          onRetry={refetch}
          className="mx-4 my-2"
        />
      )}
      {children(data)}
    </>
  );
}
