import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { passThrough } from '@/components/kit/touch';
import { RetryPhoto } from '@/components/photos/RetryPhoto';
import { useFocusMap } from '@/hooks/useViewerData';
import { whyUnscored } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import type { Role } from '@/theme';
import type { Burst } from '@/types/culling';
import type { Detection, Photo } from '@/types/photo';

import { whySoft, xrayVerdict } from './viewerWords';

type NoteProps = {
  title?: string;
  detail: string | null;
  tone?: Role;
  action?: ReactNode;
  testID: string;
};

function FrameNote({ title, detail, tone, action, testID }: NoteProps) {
  return (
    <View testID={testID} className="flex-row items-center">
      <View className="flex-1">
        {!!title && (
          <Text variant="pill" tone={tone} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        )}
        {!!detail && (
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

function XRayNote({ bird, burst }: { bird: Detection; burst: Burst | null }) {
  const map = useFocusMap(bird.id);
  return <FrameNote testID="viewer.verdict" {...xrayVerdict(bird, map, burst)} />;
}

type Props = { photo: Photo; bird: Detection | null; burst: Burst | null; xray: boolean };

/** All on one card, whose text grows little, because it lies over the photo. */
export function FrameNotes({ photo, bird, burst, xray }: Props) {
  const soft = bird && whySoft(photo, bird);
  const failed = photo.analysisState === 'failed';
  const cleanedUp = !photo.picturePath && !!photo.thumbPath;
  const examined = xray && bird;
  if (!(examined || failed || cleanedUp || soft)) return null;
  return (
    <View className="gap-1 rounded-card bg-card px-3 py-1.5" style={!failed && passThrough.all}>
      {examined && <XRayNote bird={examined} burst={burst} />}
      {failed && (
        <FrameNote
          testID="viewer.failed"
          detail={whyUnscored(photo)}
          action={<RetryPhoto key={photo.id} photoId={photo.id} />}
        />
      )}
      {cleanedUp && <FrameNote testID="viewer.cleanedUp" detail={t('viewer.cleanedUp')} />}
      {soft && <FrameNote testID="viewer.whySoft" tone="warning" {...soft} />}
    </View>
  );
}
