import { useState } from 'react';
import { View } from 'react-native';

import { LeadCard } from '@/components/kit/Card';
import { IconButton } from '@/components/kit/IconButton';
import { useLight } from '@/hooks/useLight';
import { t } from '@/i18n/t';

import { BriefLight } from './BriefLight';
import { FullLight } from './FullLight';
import { MissingLight } from './MissingLight';

function Content({ foldable }: { foldable: boolean }) {
  const { data: report, isError, refetch } = useLight();
  const [folded, setFolded] = useState(foldable);
  const corner = foldable && report && (
    <IconButton
      testID="light.fold"
      icon="angle-up"
      tone="soft"
      label={t('light.showLess')}
      onPress={() => setFolded(true)}
    />
  );

  // Holds the card's place, so that little below it jumps.
  if (!report && !isError) return <View className={folded ? 'h-14' : 'h-64'} />;
  if (report && folded) return <BriefLight report={report} onPress={() => setFolded(false)} />;
  if (report?.light) return <FullLight light={report.light} place={report.place} corner={corner} />;
  return <MissingLight reason={report?.reason ?? 'failed'} onRetry={refetch} corner={corner} />;
}

/** On a trip it starts folded to one row. */
export function LightPanel({ onTrip }: { onTrip: boolean }) {
  return (
    <LeadCard flush testID="light.panel">
      <Content key={String(onTrip)} foldable={onTrip} />
    </LeadCard>
  );
}
