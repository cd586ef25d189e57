import { t } from '@/i18n/t';
import { splitName } from '@/rules/fileNames';
import { createFolderNamer, nameKey, portableName } from '@/rules/portableNames';
import type { SidecarNaming, SidecarPhoto } from '@/types/exports';
import { groupBy } from '@/utils/collections';

/** More cameras of one model than anybody carries. */
const OPEN_RUNS = 8;

type Camera = Pick<SidecarPhoto, 'cameraModel' | 'cameraSerial'>;

/** A photo's sidecars. `number` orders photos as the camera counted them. */
export type Named = Camera & { names: string[]; keys: string[]; number: string };

type Run<Photo> = { photos: Photo[]; taken: Set<string>; last: string };

export function nameSidecars(
  { name, fileNames, cameraModel, cameraSerial }: Camera & Pick<SidecarPhoto, 'name' | 'fileNames'>,
  naming: SidecarNaming,
): Named {
  const [main = name, ...others] = fileNames;
  const { base } = splitName(main);
  const names: string[] = [];
  const keys: string[] = [];
  for (const stem of naming === 'base' ? [base] : [main, ...others]) {
    const sidecar = portableName(stem, '.xmp');
    const key = nameKey(sidecar);
    if (keys.includes(key)) continue;
    names.push(sidecar);
    keys.push(key);
  }
  return { cameraModel, cameraSerial, names, keys, number: base };
}

const fits = ({ keys }: Named, run: Run<Named>) => !keys.some((key) => run.taken.has(key));

function extend<Photo extends Named>(runs: Run<Photo>[], photos: Photo[], chosen?: Run<Photo>) {
  const run = chosen ?? { photos: [], taken: new Set(), last: '' };
  if (!chosen) runs.push(run);
  for (const photo of photos) {
    run.photos.push(photo);
    run.last = photo.number;
    for (const key of photo.keys) run.taken.add(key);
  }
}

/**
 * A camera starts a new folder when its counter starts again, so each run of rising numbers stays
 * together, as its originals do. Neighbouring runs share a folder where their names allow.
 */
function asOnTheCard<Photo extends Named>(photos: Photo[]): Photo[][] {
  const runs: Run<Photo>[] = [];
  for (const photo of photos) {
    let closest: Run<Photo> | undefined;
    for (const run of runs.slice(-OPEN_RUNS)) {
      const follows = run.last < photo.number && run.last >= (closest?.last ?? '');
      if (follows && fits(photo, run)) closest = run;
    }
    extend(runs, [photo], closest);
  }
  const folders: Run<Photo>[] = [];
  for (const run of runs) {
    const latest = folders.at(-1);
    const shares = latest && run.photos.every((photo) => fits(photo, latest));
    extend(folders, run.photos, shares ? latest : undefined);
  }
  return folders.map((folder) => folder.photos);
}

/** Photos in capture order by folder. Unless two names clash, the only folder is ''. */
export function sidecarFolders<Photo extends Named>(photos: Photo[]): Map<string, Photo[]> {
  const keys = photos.flatMap((photo) => photo.keys);
  if (new Set(keys).size === keys.length) return new Map([['', photos]]);

  const folderName = createFolderNamer();
  const folders = new Map<string, Photo[]>();
  for (const [model, ofModel] of groupBy(photos, (photo) => photo.cameraModel)) {
    const bodies = groupBy(ofModel, (photo) => photo.cameraSerial);
    for (const [serial, ofBody] of bodies) {
      const camera = [model || t('exporting.anyCamera'), bodies.size > 1 && serial];
      const label = camera.filter(Boolean).join(' ');
      for (const together of asOnTheCard(ofBody)) folders.set(folderName(label), together);
    }
  }
  return folders;
}
