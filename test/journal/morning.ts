import { MINUTE } from '@/utils/time';

import { GENUS_ARDEA, HERON, KINGFISHER, SWAN } from '../support/species';
import type { TestCore, TestShot } from '../support/testCore';

const SPECK = { x: 0.1, y: 0.1, w: 0.05, h: 0.05 };

/** An open trip with one frame of each kind that the Journal tells apart, a minute between each. */
export async function shootMorning(app: TestCore) {
  const { id: tripId } = await app.core.trips.start();
  async function shoot(shot: TestShot): Promise<string> {
    await app.standIns.clock.advance(MINUTE);
    return (await app.shoot(shot)).id;
  }
  const flying = { taxonId: HERON, inFlight: true };
  const ids = {
    sharp: await shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.9 }] }),
    fifty: await shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.5 }], shutterS: 1 / 60 }),
    blurred: await shoot({ birds: [{ ...flying, sharpness: 0.49 }], shutterS: 1 / 250 }),
    pair: await shoot({
      birds: [
        { taxonId: KINGFISHER, sharpness: 0.7 },
        { ...flying, sharpness: 0.2 },
      ],
      shutterS: 1 / 250,
    }),
    tiny: await shoot({ birds: [{ taxonId: SWAN, sharpness: 0.3, bbox: SPECK }] }),
    genus: await shoot({ birds: [{ taxonId: GENUS_ARDEA, sharpness: 0.6 }] }),
    empty: await shoot({ birds: [] }),
    failed: await shoot({ birds: new Error('Out of memory') }),
  };
  app.errors.splice(0);
  return { tripId, ids };
}
