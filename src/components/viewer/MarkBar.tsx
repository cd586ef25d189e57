import { View } from 'react-native';

import { IconButton } from '@/components/kit/IconButton';
import { BUTTON_MARKS, MarkButton } from '@/components/stage/MarkButton';
import type { Culling } from '@/hooks/useCulling';
import { useKeys } from '@/hooks/useKeys';
import { t } from '@/i18n/t';
import type { Photo } from '@/types/photo';

export function MarkBar({ culling, photo }: { culling: Culling; photo: Photo | null }) {
  const { index, ids, step, mark, marks, undo } = culling;
  const isAtEnd = index === ids.length;

  useKeys({
    arrowleft: () => step(-1),
    arrowright: () => step(1),
    p: () => mark('pick'),
    f: () => mark('flag'),
    x: () => mark('reject'),
    u: () => mark('none'),
    z: undo,
  });

  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        testID="viewer.previous"
        icon="chevron-left"
        label={t('viewer.previous')}
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <View className="flex-1 flex-row gap-2">
        {BUTTON_MARKS.map((one) => (
          <MarkButton
            key={one}
            worded
            testID={`viewer.${one}`}
            mark={one}
            isSet={!!photo && marks.markOf(photo) === one}
            disabled={isAtEnd}
            onPress={() => mark(one)}
            className="flex-1"
          />
        ))}
      </View>
      <IconButton
        testID="viewer.next"
        icon="chevron-right"
        label={t('viewer.next')}
        disabled={isAtEnd}
        onPress={() => step(1)}
      />
    </View>
  );
}
