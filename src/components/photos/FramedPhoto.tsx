import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import { Thumbnail } from '@/components/kit/Thumbnail';
import { useSize } from '@/hooks/useSize';
import { reachesPast, windowOnBird } from '@/rules/framing';
import type { Frame } from '@/types/frame';

import { Picture } from './Picture';

const BACKDROP_BLUR = 24;
/** Enlarged past this many pixels, a thumbnail looks soft. */
const SOFT_FROM = 800;
const REST_MS = 300;

const percent = (share: number) => `${100 * share}%` as const;

/** Waits a moment, so that a list which is flung past decodes no full pictures. */
function FullPicture({ path }: { path: string }) {
  const [rested, setRested] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setRested(true), REST_MS);
    return () => clearTimeout(timer);
  }, []);
  return rested && <Picture path={path} contentFit="cover" priority="low" enforceEarlyResizing />;
}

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
  const { size, onLayout } = useSize();
  const pixels = size ? PixelRatio.get() * Math.max(size.width, size.height) : 0;
  const fullPath = pixels > SOFT_FROM ? frame.picturePath : null;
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
        onLayout={onLayout}
        className="absolute"
        style={{
          left: percent(-x / w),
          top: percent(-y / h),
          width: percent(1 / w),
          height: percent(1 / h),
        }}
      >
        <Thumbnail path={frame.thumbPath} className="flex-1">
          {fullPath && <FullPicture key={fullPath} path={fullPath} />}
        </Thumbnail>
      </View>
      {children}
    </View>
  );
}
