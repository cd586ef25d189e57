import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/kit/Thumbnail';
import { reachesPast, windowOnBird } from '@/rules/framing';
import type { Frame } from '@/types/frame';

import { Picture } from './Picture';

const BACKDROP_BLUR = 24;

const percent = (share: number) => `${100 * share}%` as const;

type Props = {
  frame: Frame;
  /** Width over height. */
  aspect: number;
  /** Lays the full picture over the thumbnail, for a photo that leads its screen. */
  detailed?: boolean;
  /** Badges laid over the picture. */
  children?: ReactNode;
  testID?: string;
};

/** A photo in a frame of any shape, placed so that its bird is never cut off. */
export function FramedPhoto({ frame, aspect, detailed, children, testID }: Props) {
  const picture = { width: frame.width ?? aspect, height: frame.height ?? 1 };
  const shown = windowOnBird(frame.bird?.bbox ?? null, picture, aspect, frame.boxes);
  const { x, y, w, h } = shown;
  return (
    <View testID={testID} className="overflow-hidden bg-tint" style={{ aspectRatio: aspect }}>
      {reachesPast(shown) && (
        <Thumbnail
          path={frame.thumbPath}
          blurRadius={BACKDROP_BLUR}
          className="absolute -inset-12"
        />
      )}
      <View
        className="absolute"
        style={{
          left: percent(-x / w),
          top: percent(-y / h),
          width: percent(1 / w),
          height: percent(1 / h),
        }}
      >
        <Thumbnail path={frame.thumbPath} className="flex-1">
          {detailed && frame.picturePath && <Picture path={frame.picturePath} contentFit="cover" />}
        </Thumbnail>
      </View>
      {children}
    </View>
  );
}
