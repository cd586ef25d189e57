import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DemoCredit } from '@/components/demo/DemoCredit';
import { RetryPhoto } from '@/components/field/RetryPhoto';
import { Text } from '@/components/kit/Text';
import { passThrough } from '@/components/kit/touch';
import { whyUnscored } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import type { Role } from '@/theme';
import type { Detection, Photo } from '@/types/photo';

import { whySoft } from './viewerWords';

type NoteProps = {
  title?: string;
  detail: string | null;
  tone?: Role;
  action?: ReactNode;
  testID: string;
};

function FrameNote({ title, detail, tone, action, testID }: NoteProps) {
  return (
    <View
      testID={testID}
      className="flex-row items-center gap-3 rounded-card bg-card px-3 py-1.5"
      style={!action && passThrough.all}
    >
      <View className="flex-1">
        {!!title && (
          <Text variant="pill" tone={tone} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      </View>
      {action}
    </View>
  );
}

export function FrameNotes({ photo, bird }: { photo: Photo; bird: Detection | null }) {
  const soft = bird && whySoft(photo, bird);
  return (
    <>
      {photo.analysisState === 'failed' && (
        <FrameNote
          testID="viewer.failed"
          detail={whyUnscored(photo)}
          action={<RetryPhoto key={photo.id} photoId={photo.id} />}
        />
      )}
      {!photo.picturePath && !!photo.thumbPath && (
        <FrameNote testID="viewer.cleanedUp" detail={t('viewer.cleanedUp')} />
      )}
      {soft && <FrameNote testID="viewer.whySoft" tone="warning" {...soft} />}
      <DemoCredit photo={photo} />
    </>
  );
}
