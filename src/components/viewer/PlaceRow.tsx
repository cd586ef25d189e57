import { clsx } from 'clsx';
import { View } from 'react-native';

import { Chip } from '@/components/kit/Chip';
import { Text } from '@/components/kit/Text';
import { passThrough } from '@/components/kit/touch';
import { MARK_FILLS } from '@/components/stage/MarkButton';
import type { Culling } from '@/hooks/useCulling';
import type { Marks } from '@/hooks/useMarks';
import { t } from '@/i18n/t';
import type { Burst } from '@/types/culling';

const MOST_TICKS = 13;

type TicksProps = { members: Burst['members']; at: number; markOf: Marks['markOf'] };

/** A tick for each frame of the burst near this one, in the colour of its mark. */
function BurstTicks({ members, at, markOf }: TicksProps) {
  const from = Math.max(0, Math.min(at - Math.floor(MOST_TICKS / 2), members.length - MOST_TICKS));
  return (
    <View
      accessible
      role="img"
      aria-label={t('viewer.inBurst', { number: at + 1, count: members.length })}
      className="h-3 flex-row items-center gap-[3px]"
    >
      {members.slice(from, from + MOST_TICKS).map((member, offset) => {
        const mark = markOf(member);
        const isHere = from + offset === at;
        const plain = isHere ? 'bg-ink' : 'bg-outline';
        return (
          <View
            key={member.id}
            className={clsx(
              'w-1 rounded-full',
              isHere ? 'h-3' : 'h-1.5',
              mark === 'none' ? plain : MARK_FILLS[mark],
            )}
          />
        );
      })}
    </View>
  );
}

/** Undo, where the user is, and the one tap that settles a burst. */
export function PlaceRow({ culling, burst }: { culling: Culling; burst: Burst | null }) {
  const { ids, index, marks } = culling;
  const photoId = ids[index];
  const members = burst?.members ?? [];
  const at = members.findIndex((member) => member.id === photoId);
  return (
    <View className="min-h-12 flex-row items-center" style={passThrough.box}>
      <View className="flex-1 items-start" style={passThrough.box}>
        {marks.canUndo && (
          <Chip testID="viewer.undo" icon="undo" label={t('common.undo')} onPress={culling.undo} />
        )}
      </View>
      {photoId !== undefined && (
        <View className="items-center rounded-card bg-page px-3 py-1" style={passThrough.all}>
          {at >= 0 && <BurstTicks members={members} at={at} markOf={marks.markOf} />}
          <Text
            testID="viewer.place"
            variant="caption"
            tone="soft"
            tabular
            aria-live="polite"
            maxFontSizeMultiplier={1.2}
          >
            {t('viewer.place', { number: index + 1, count: ids.length })}
          </Text>
        </View>
      )}
      <View className="flex-1 items-end" style={passThrough.box}>
        {burst && photoId && members.some((member) => marks.markOf(member) === 'none') && (
          <Chip
            testID="viewer.pickBest"
            label={t('bursts.pickBestShort')}
            onPress={() => culling.pickBest(photoId, burst)}
          />
        )}
      </View>
    </View>
  );
}
