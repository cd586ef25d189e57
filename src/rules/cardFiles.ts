import type { CardFile, PairChoice } from '@/types/import';
import { groupBy } from '@/utils/collections';

import { stemOf } from './fileNames';

/** Trash, system folders, Lightroom's previews, and the stills that Sony keeps of its videos. */
const CLUTTER_FOLDER =
  /^(\..*|\$recycle\.bin|recycler|trash|system volume information|lost\.dir|__macosx|@eadir|.*\.lrdata|thmbnl)$/i;
/** A THM is a JPEG by its bytes, but only the thumbnail of a video. */
const CLUTTER_FILE = /^\.|\.(thm|xmp)$/i;

/** Whether the name alone says that it holds no photo. */
export function isClutter({ name, isFolder }: { name: string; isFolder: boolean }): boolean {
  return (isFolder ? CLUTTER_FOLDER : CLUTTER_FILE).test(name);
}

export const isRaw = (file: CardFile) => file.format === 'raw';
const isPair = (files: CardFile[]) => files.some(isRaw) && !files.every(isRaw);
const folderOf = (file: CardFile) => file.relativePath.slice(0, -file.name.length);

/**
 * Groups the files that seem by name to be one shot, in the card's order. A pair shares a folder,
 * or is the only two left of that name, as when RAWs and JPEGs are kept apart.
 */
export function groupShots(files: CardFile[]): CardFile[][] {
  const pairOf = new Map<CardFile, CardFile[]>();
  for (const namesakes of groupBy(files, (file) => stemOf(file.name)).values()) {
    const byFolder = [...groupBy(namesakes, folderOf).values()];
    const pairs: CardFile[][] = byFolder.filter(isPair);
    const rest = byFolder.filter((own) => !isPair(own)).flat();
    if (rest.length === 2 && isPair(rest)) pairs.push(rest);
    for (const pair of pairs) for (const file of pair) pairOf.set(file, pair);
  }
  return [...new Set(files.map((file) => pairOf.get(file) ?? [file]))];
}

export type QueuedFile = CardFile & { spare: boolean };

/** Every file, with the chosen half of a pair first. Of both, the JPEG has the larger picture. */
export function queueShots(shots: CardFile[][], choice: PairChoice): QueuedFile[] {
  const leads = (file: CardFile) => isRaw(file) === (choice === 'raw');
  return shots.flatMap((shot) =>
    [...shot.filter(leads), ...shot.filter((file) => !leads(file))].map((file) => ({
      ...file,
      spare: choice !== 'both' && shot.length > 1 && !leads(file),
    })),
  );
}

type Listed = Pick<CardFile, 'name' | 'relativePath' | 'size'>;

export const nameAndSize = ({ name, size }: Omit<Listed, 'relativePath'>) => `${size} ${name}`;

/** The card may come back under another name, or be picked a level higher or lower. */
function isSamePlace(one: string, other: string): boolean {
  const belowTop = (path: string) => path.slice(path.indexOf('/') + 1);
  return (
    belowTop(one) === belowTop(other) || one.endsWith(`/${other}`) || other.endsWith(`/${one}`)
  );
}

/** For each listed file, the one that it is among those found now. */
export function findAgain(listed: Listed[], found: CardFile[]): (CardFile | null)[] {
  const unclaimed = groupBy(found, nameAndSize);
  return listed.map((file) => {
    const alike: CardFile[] = unclaimed.get(nameAndSize(file)) ?? [];
    const index = alike.findIndex((other) => isSamePlace(file.relativePath, other.relativePath));
    return index < 0 ? null : (alike.splice(index, 1)[0] ?? null);
  });
}
