import { createBackupService } from '@/backup/backupService';
import { createDemoService } from '@/demo/demoService';
import { createJournalService } from '@/journal/journalService';
import { createRemovalService } from '@/removal/removalService';
import { createSweeper } from '@/removal/sweeper';
import { openServiceContext } from '@/serviceContext';
import { installBundledList } from '@/taxa/installList';
import { createWorker } from '@/utils/worker';

import { openPhone, PLATFORMS } from './openPhone';

test.each(PLATFORMS)('%s: a backup is shared where it lies, and restored', async (platform) => {
  const { phone, ports } = await openPhone(platform);
  const { share } = await import('@/phone/share');
  const { uriOf } = await import('@/phone/storage');
  const { context, close } = await openServiceContext(ports);
  const [sweeper, idle] = [createSweeper(context), createWorker(async () => false, ports.onError)];
  const backup = createBackupService(context, {
    sweeper,
    imports: idle,
    intake: idle,
    queue: idle,
  }).api;
  const journal = createJournalService(context).api;
  await installBundledList(context);
  const { id } = await (await createDemoService(context, sweeper)).api.load();
  await ports.sql.run('update trips set isDemo = 0', []);
  const before = await journal.summary(id);
  const cover = before!.cover!.picturePath!;
  const md5 = await ports.files.md5(cover);

  const made = await backup.make({ withCovers: true });
  if (made.outcome !== 'made') throw new Error(made.reason);
  const uri = uriOf(made.file.path);
  const copy = jest.spyOn(ports.files, 'copy');
  await share({ ...made.file, uri });
  expect(phone.pickers.state.shared.map(({ name }) => name)).toEqual([made.file.name]);
  expect(copy).not.toHaveBeenCalled();

  await createRemovalService(context, { sweeper, cancelImport: async () => {} }).api.trip(id);
  await backup.check({ path: uri, name: made.file.name, temporary: false });
  expect(await backup.restore()).toEqual({ outcome: 'restored' });
  await sweeper.idle();
  expect(await journal.summary(id)).toEqual(before);
  expect(await ports.files.md5(cover)).toBe(md5);
  await close();
});
