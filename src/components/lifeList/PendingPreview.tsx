import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Loaded } from '@/components/kit/LoadState';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { usePendingLifers } from '@/hooks/useLifeList';
import type { Verdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { LifeCounts } from '@/types/lifeList';

import { ConfirmAllSure } from './ConfirmAllSure';
import { LiferCard } from './LiferCard';

/** An import can bring hundreds, which must not bury the list itself. */
const SHOWN = 2;

type Props = { counts: LifeCounts; verdicts: Verdicts };

export function PendingPreview({ counts: { pending, sure }, verdicts }: Props) {
  const navigation = useAppNavigation();
  return (
    <View className="gap-2">
      <SectionHeading testID="lifeList.pending" title={t('lifeList.pending', { count: pending })} />
      {pending > 1 && sure > 0 && (
        <ConfirmAllSure variant="outlined" count={sure} verdicts={verdicts} />
      )}
      <Loaded query={usePendingLifers(SHOWN)}>
        {(lifers) =>
          lifers.map((lifer) => <LiferCard key={lifer.taxonId} lifer={lifer} verdicts={verdicts} />)
        }
      </Loaded>
      {pending > SHOWN && (
        <Button
          testID="lifeList.reviewAll"
          variant="outlined"
          label={t('lifeList.reviewAll', { count: pending })}
          onPress={() => navigation.navigate('PendingLifers')}
        />
      )}
    </View>
  );
}
