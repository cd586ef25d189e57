import { Image } from 'expo-image';
import type { Ref } from 'react';
import { View, type TextStyle } from 'react-native';

import { FeatherMark } from '@/components/kit/art/FeatherMark';
import { Text } from '@/components/kit/Text';
import { ThemeScope } from '@/components/kit/ThemeScope';
import { useDevice } from '@/context/DeviceContext';
import { t } from '@/i18n/t';
import { CARD } from '@/rules/tripCard';
import type { CardPhoto, TripCard } from '@/types/report';

import { cardCaption, cardFigures, firstLines } from './cardWords';
import type { CardPicture } from './useCardPicture';

const MARGIN = 60;
/** Inter's letters are about this wide for their size, with some to spare. */
const LETTER_WIDTH = 0.57;

/** Type shrinks until its line fits, since a picture cannot scroll or wrap. */
const sizeFor = (line: string, largest: number) =>
  Math.min(largest, (CARD.width - 2 * MARGIN) / (line.length * LETTER_WIDTH));

export type CardContent = {
  card: TripCard;
  photo: CardPhoto;
  picture: CardPicture | null;
  place: string;
};

type Props = CardContent & {
  /** In points. Every other length here is in pixels of the shared file. */
  width: number;
  onDisplay?(): void;
  onError?(): void;
  ref?: Ref<View>;
};

/** The same in both themes and at any text size, because it is a picture. */
export function CardFace({ card, photo, picture, place, width, ref, ...events }: Props) {
  const device = useDevice();
  const px = (pixels: number) => (pixels * width) / CARD.width;
  const type = (size: number, spacing = 0): { style: TextStyle; allowFontScaling: false } => ({
    allowFontScaling: false,
    style: { fontSize: px(size), lineHeight: px(size * 1.28), letterSpacing: px(spacing) },
  });
  const photoHeight = px(CARD.photoHeight);
  const name = photo.bird.commonName;
  const caption = cardCaption(card.trip, place);
  const credit = photo.credit && t('card.credit', photo.credit);
  const firsts = firstLines(card);
  const firstsSize = Math.min(
    ...firsts.map(({ label, names }) => sizeFor(`${label} ${names}`, firsts.length > 3 ? 24 : 29)),
  );

  return (
    <View
      ref={ref}
      collapsable={false}
      className="bg-ochre-800"
      style={{ width, height: px(CARD.height) }}
    >
      <View className="overflow-hidden bg-ochre-900" style={{ height: photoHeight }}>
        {picture && (
          <Image
            {...events}
            key={picture.path}
            source={{ uri: device.fileUri(picture.path) }}
            accessibilityLabel={name}
            contentFit="fill"
            cachePolicy="none"
            loading="eager"
            style={{
              position: 'absolute',
              left: picture.place.x * width,
              top: picture.place.y * photoHeight,
              width: picture.place.w * width,
              height: picture.place.h * photoHeight,
            }}
          />
        )}
        {!!credit && (
          <ThemeScope
            palette="lead"
            className="absolute bottom-0 right-0 bg-ochre-800"
            style={{ paddingHorizontal: px(18), paddingVertical: px(8) }}
          >
            <Text testID="card.credit" variant="caption" tone="soft" {...type(sizeFor(credit, 22))}>
              {credit}
            </Text>
          </ThemeScope>
        )}
      </View>
      <ThemeScope
        palette="lead"
        className="flex-1 justify-evenly"
        style={{ paddingHorizontal: px(MARGIN), paddingVertical: px(12) }}
      >
        <View>
          <Text testID="card.name" variant="title" {...type(sizeFor(name, 66), -1)}>
            {name}
          </Text>
          <Text testID="card.caption" tone="soft" {...type(sizeFor(caption, 31))}>
            {caption}
          </Text>
        </View>
        {firsts.length > 0 && (
          <View style={{ gap: px(3) }}>
            {firsts.map(({ label, names }) => (
              <View key={label} testID="card.first" className="flex-row" style={{ gap: px(14) }}>
                <Text variant="pill" tone="gold" {...type(firstsSize)}>
                  {label}
                </Text>
                <Text className="flex-1" {...type(firstsSize)}>
                  {names}
                </Text>
              </View>
            ))}
          </View>
        )}
        <View
          className="flex-row items-center border-ochre-600"
          style={{ gap: px(52), borderTopWidth: px(2), paddingTop: px(20) }}
        >
          {cardFigures(card).map(({ value, label }) => (
            <View key={label} testID="card.figure">
              <Text variant="title" {...type(46, -0.5)}>
                {value}
              </Text>
              <Text tone="soft" {...type(25)}>
                {label}
              </Text>
            </View>
          ))}
          <View className="ml-auto flex-row items-center" style={{ gap: px(4) }}>
            <FeatherMark size={px(46)} />
            <Text variant="strong" tone="action" {...type(27)}>
              {t('common.appName')}
            </Text>
          </View>
        </View>
      </ThemeScope>
    </View>
  );
}
