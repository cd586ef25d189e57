import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ASSETS_DIR } from '../../dev/node/assets';
import { openPhone } from '../phone/openPhone';
import { RIGS } from './rigs';

const OWL = 'demo/pictures/tawny-owl-1.jpg';

describe.each(RIGS)('assets on $name', ({ open }) => {
  test('a bundled picture is copied into app storage, as often as asked', async () => {
    const { assets, files } = (await open()).ports;
    const original = readFileSync(join(ASSETS_DIR, OWL));
    for (const path of ['photos/a/1.jpg', 'photos/b/2.jpg']) {
      await assets.copy(OWL, path);
      expect(readFileSync(files.nativePath(path)).equals(original)).toBe(true);
    }
    await expect(assets.copy('demo/pictures/dodo.jpg', 'dodo.jpg')).rejects.toThrow('dodo.jpg');
  });
});

test('a drawable that Android unpacks leaves nothing in its cache', async () => {
  const { phone, ports } = await openPhone('android');
  await ports.assets.copy(OWL, 'owl.jpg');
  expect(readdirSync(phone.cache)).toEqual([]);
});
