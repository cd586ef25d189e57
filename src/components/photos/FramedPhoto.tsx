import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/kit/Thumbnail';
import { reachesPast, windowOnBird } from '@/rules/framing';
import type { Frame } from '@/types/frame';

const BACKDROP_BLUR = 24;

const percent = (share: number) => `${100 * share}%` as const;

type Props = {
  frame: Frame;
  /** Width over height. */
  aspect: number;
  /** Badges laid over the picture. */
  children?: ReactNode;
  testID?: string;
};

/** A photo in a frame of any shape, placed so that its bird is never cut off. */
export function FramedPhoto({ frame, aspect, children, testID }: Props) {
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
        <Thumbnail path={frame.thumbPath} className="flex-1" />
      </View>
      {children}
    </View>
  );
}
