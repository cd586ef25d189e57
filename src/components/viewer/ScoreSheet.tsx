import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Note } from '@/components/kit/Note';
import { Score } from '@/components/kit/Score';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import { scoreParts, unscoredReason, type ScorePart } from '@/rules/score';
import type { Detection } from '@/types/photo';

function signed({ trait, points }: ScorePart): string {
  if (trait === 'sharpness') return `${points}`;
  return points < 0 ? `−${-points}` : `+${points}`;
}

export function ScoreSheet({ bird, onClose }: { bird: Detection; onClose(): void }) {
  const reason = unscoredReason(bird);
  return (
    <Sheet
      testID="scoreSheet"
      title={t(reason ? 'photo.noScore' : 'viewer.scoreTitle')}
      onClose={onClose}
    >
      {reason ? (
        <Note message={t(`viewer.unscored.${reason}`)} />
      ) : (
        <>
          <RowCard>
            {scoreParts(bird).map((part) => (
              <ListRow
                key={part.trait}
                label={t(`viewer.part.${part.trait}`)}
                value={signed(part)}
              />
            ))}
            <ListRow label={t('viewer.total')} right={<Score score={bird.score} />} />
          </RowCard>
          <Text variant="detail" tone="soft">
            {t('viewer.scoreRule')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
