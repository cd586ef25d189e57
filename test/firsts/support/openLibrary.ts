import { createNodePorts } from '../../../dev/node/ports';
import { createNodeSql } from '../../../dev/node/sql';
import { afterTest, scratchFolder } from '../../support/cleanups';
import { createLibrary, type Bird } from './library';

export const TOO_SMALL = { x: 0.4, y: 0.4, w: 0.1, h: 0.1 };

/** A library in memory, with the open trip `today`, the ended trips `a` and `b`, and `demo`. */
export async function openLibrary() {
  const errors: unknown[] = [];
  const onError = (error: unknown) => void errors.push(error);
  const { ports, standIns } = createNodePorts({ dataDir: scratchFolder(), onError });
  await ports.sql.close();
  const library = await createLibrary({ ...ports, sql: createNodeSql(':memory:') });
  afterTest(async () => {
    await library.close();
    if (errors.length > 0) throw errors[0];
  });
  await library.addTrip('today', { state: 'active', endedAt: null });
  await library.addTrip('a');
  await library.addTrip('b');
  await library.addTrip('demo', { isDemo: true });

  return {
    ...library,
    speech: standIns.speech,
    shoot: (...birds: Bird[]) => library.arrive({ tripId: 'today' }, ...birds),
    eventKinds: () => library.firstEvents.map((event) => event.kind),
  };
}
