import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/kit/Sheet';
import { SpeciesRow } from '@/components/kit/SpeciesRow';
import { BaseMap } from '@/components/map/BaseMap';
import { PhotoPin } from '@/components/map/Pins';
import { birdThumb } from '@/components/photos/birdThumb';
import type { TripGeography } from '@/hooks/useTripGeography';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { MapPin } from '@/ports/map';
import { gatherPins } from '@/rules/mapMarks';
import type { SpeciesPin } from '@/rules/report';

const pictureOf = ({ group: { best } }: SpeciesPin) => birdThumb(best);
const isLifer = ({ group }: SpeciesPin) => group.first?.kind === 'lifer';

type Props = { geography: TripGeography; still?: boolean; onPress?(): void; children: ReactNode };

export function TripMap({ geography: { tripId, route, pins, focus }, ...map }: Props) {
  const navigation = useAppNavigation();
  const [listed, setListed] = useState<SpeciesPin[]>([]);

  function open({ taxonId, photoId }: SpeciesPin): void {
    setListed([]);
    navigation.navigate('Viewer', { filter: { tripId, taxonId }, photoId });
  }

  function pinOf(gathered: [SpeciesPin, ...SpeciesPin[]]): MapPin {
    const [lead] = gathered;
    const name = lead.group.taxon.commonName;
    const more = gathered.length - 1;
    return {
      id: String(lead.taxonId),
      lat: lead.lat,
      lon: lead.lon,
      label: more > 0 ? t('report.pinGroup', { name, count: more }) : name,
      view: <PhotoPin path={pictureOf(lead)} gold={isLifer(lead)} more={more} />,
      onPress: () => (more > 0 ? setListed(gathered) : open(lead)),
    };
  }

  return (
    <>
      <BaseMap
        {...map}
        focus={focus}
        route={route}
        pinsAt={(zoom) => gatherPins(pins, zoom).map(pinOf)}
      />
      {listed.length > 0 && (
        <Sheet title={t('report.seenHere')} onClose={() => setListed([])}>
          {listed.map((pin) => (
            <SpeciesRow
              key={pin.taxonId}
              testID="map.species"
              commonName={pin.group.taxon.commonName}
              detail={t('common.frames', { count: pin.group.frames })}
              thumbPath={pictureOf(pin)}
              gold={isLifer(pin)}
              onPress={() => open(pin)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
