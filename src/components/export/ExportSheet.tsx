import { useState } from 'react';

import { RowCard } from '@/components/kit/Card';
import { Icon, type IconName } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useHere } from '@/hooks/usePlaces';
import { t } from '@/i18n/t';
import { whyNoRoute } from '@/rules/report';
import type { TripSummary } from '@/types/journal';

import { ChecklistSheet } from './ChecklistSheet';
import { SidecarSheet } from './SidecarSheet';
import { TrackSheet } from './TrackSheet';

const ICONS = {
  sidecars: 'tags',
  checklist: 'clipboard-list',
  track: 'route',
} satisfies Record<string, IconName>;

/** The row is not dimmed, so that the reason stays easy to read. */
const UNAVAILABLE = {
  tone: 'hint',
  'aria-disabled': true,
  right: <Icon name="ban" size={14} tone="hint" />,
} as const;

type Kind = keyof typeof ICONS;

/** Mounted from the tap that opens it until it closes. */
export function ExportSheet({ summary, onClose }: { summary: TripSummary; onClose(): void }) {
  const { trip, photos, species } = summary;
  const [kind, setKind] = useState<Kind | null>(null);
  const here = useHere(trip.state !== 'ended').data;
  const query = useCoreQuery(
    ['exports.overview', trip.id],
    (core) => core.exports.overview(trip.id),
    ['photos', 'track', 'trips'],
    { fleeting: true },
  );
  const route = query.data?.route;
  const step = { trip, onClose, onBack: () => setKind(null) };

  const row = (name: Kind, obstacle: string | false) => (
    <ListRow
      testID={`export.${name}`}
      icon={ICONS[name]}
      label={t(`exporting.${name}`)}
      detail={obstacle || t(`exporting.${name}Detail`)}
      {...(obstacle ? UNAVAILABLE : { onPress: () => setKind(name) })}
    />
  );

  if (query.isPending) return null;
  if (kind === 'sidecars') return <SidecarSheet {...step} photos={photos} />;
  if (kind === 'checklist') return <ChecklistSheet {...step} />;
  if (kind === 'track' && route) return <TrackSheet {...step} route={route} />;
  return (
    <Sheet testID="export.sheet" title={t('exporting.title')} onClose={onClose}>
      <Loaded query={query}>
        {({ pending }) => (
          <>
            {pending > 0 && (
              <Note
                testID="export.pending"
                icon="hourglass-half"
                message={t('exporting.pending', { count: pending })}
              />
            )}
            <RowCard>
              {row('sidecars', photos === 0 && t('exporting.noPhotos'))}
              {row('checklist', species === 0 && t('exporting.noSpecies'))}
              {row('track', !route && t(`exporting.noRoute.${whyNoRoute(trip, here)}`))}
            </RowCard>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
