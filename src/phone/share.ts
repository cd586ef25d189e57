import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/ports/device';
import { createSerial } from '@/utils/serial';

import { phoneFiles } from './files';
import { nativePath, uriOf } from './storage';

/** Android refuses a share while another is open. */
const inTurn = createSerial();

/** Other apps see a file's own name, so unless that is the wanted one they get a copy. */
export function share({ uri, name, mimeType }: SharedFile): Promise<void> {
  return inTurn(async () => {
    if (nativePath(uri).endsWith(`/${name}`)) return shareAsync(uriOf(uri), { mimeType });
    const outbox = nativePath(`${Paths.cache.uri}outbox`);
    const copy = `${outbox}/${name.replaceAll('/', '-')}`;
    // The last copy stays until now, since the other app may read it after the sheet has closed.
    await phoneFiles.remove(outbox);
    await phoneFiles.copy(uri, copy);
    await shareAsync(uriOf(copy), { mimeType });
  });
}
