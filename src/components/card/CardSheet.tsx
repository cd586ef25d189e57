import { useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { TextField } from '@/components/kit/TextField';
import { useDevice } from '@/context/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n/t';
import { CARD } from '@/rules/tripCard';
import type { CardPhoto, TripCard } from '@/types/report';

import { CardFace } from './CardFace';
import { cardFileName } from './cardWords';
import { PhotoChoices } from './PhotoChoices';
import { useCardPicture } from './useCardPicture';

const PLACE_LETTERS = 40;

const CAPTURE = {
  format: 'jpg',
  quality: 0.95,
  result: Platform.select({ web: 'data-uri', default: 'tmpfile' } as const),
} as const;

/** A view is captured in the screen's own pixels. Fours keep the height whole as well. */
const captureWidth = () => Math.ceil(CARD.width / PixelRatio.get() / 4) * 4;

type Props = { card: TripCard; best: CardPhoto; onClose(): void };

function Composer({ card, best, onClose }: Props) {
  const device = useDevice();
  const original = useRef<View>(null);
  const preview = useSize();
  const [place, setPlace] = useState('');
  const [birdId, setBirdId] = useState(best.bird.id);
  const [loaded, setLoaded] = useState<{ path?: string; ok: boolean } | null>(null);
  const photo = card.choices.find(({ bird }) => bird.id === birdId) ?? best;
  const query = useCardPicture(photo);
  const picture = query.data ?? null;
  const content = { card, photo, picture, place };
  const drawn = picture && loaded?.path === picture.path ? loaded : null;
  const unreadable = query.isError || query.data === null || drawn?.ok === false;

  const share = useAction(async () => {
    const uri = await captureRef(original, CAPTURE);
    await device
      .share({ uri, name: cardFileName(card.trip), mimeType: 'image/jpeg' })
      .finally(() => releaseCapture(uri));
  }, t('card.failed'));

  const footer = (
    <Button
      testID="card.share"
      size="main"
      icon="share-square"
      label={t('card.share')}
      busy={share.busy || (!drawn && !unreadable)}
      disabled={unreadable}
      onPress={share.run}
    />
  );

  return (
    <Sheet testID="card.sheet" title={t('card.title')} onClose={onClose} footer={footer}>
      <View
        onLayout={preview.onLayout}
        className="w-full max-w-96 self-center overflow-hidden rounded-thumb"
        style={{ aspectRatio: CARD.width / CARD.height }}
      >
        {/* The card at its full size, which is what is shared, lies under its preview. */}
        <View aria-hidden className="absolute">
          <CardFace
            {...content}
            ref={original}
            width={captureWidth()}
            onDisplay={() => setLoaded({ path: picture?.path, ok: true })}
            onError={() => setLoaded({ path: picture?.path, ok: false })}
          />
        </View>
        <View testID="card.preview" className="flex-1 bg-ochre-800">
          {preview.size && <CardFace {...content} width={preview.size.width} />}
        </View>
        <View className="absolute inset-0 rounded-thumb border border-ochre-600" />
      </View>
      {unreadable && <Note tone="error" message={t('card.unreadable')} />}
      {picture?.small && <Note message={t('card.smallCopy')} />}
      {card.choices.length > 1 && (
        <PhotoChoices
          choices={card.choices}
          chosen={photo}
          onChoose={({ bird }) => setBirdId(bird.id)}
        />
      )}
      <TextField
        testID="card.place"
        label={t('card.place')}
        hint={t('card.placeHint')}
        value={place}
        onChangeText={setPlace}
        maxLength={PLACE_LETTERS}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {card.leftOut > 0 && (
        <Note testID="card.leftOut" message={t('card.leftOut', { count: card.leftOut })} />
      )}
    </Sheet>
  );
}

export function CardSheet({ tripId, onClose }: { tripId: string; onClose(): void }) {
  const query = useCoreQuery(
    ['report.card', tripId],
    (core) => core.report.card(tripId),
    ['trips', 'photos', 'lifeList'],
    { fleeting: true },
  );
  const best = query.data?.choices[0];
  if (query.isPending) return null;
  if (query.data && best) return <Composer card={query.data} best={best} onClose={onClose} />;
  return (
    <Sheet title={t('card.title')} onClose={onClose}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            compact
            testID="card.empty"
            art="search"
            title={t('card.emptyTitle')}
            message={t('card.empty')}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
