import { formatByName, splitName } from '@/rules/fileNames';

/** Holds uploads in progress. It is emptied at launch. */
export const INCOMING_FOLDER = 'incoming';
export const PHOTOS_FOLDER = 'photos';
export const THUMBS_FOLDER = 'thumbs';

/** Paths come from ids, never from names; 256 subfolders keep each folder small. */
const inFolder = (folder: string, id: string, ending: string) =>
  `${folder}/${id.slice(0, 2)}/${id}.${ending}`;

/** Only a known photo extension is taken over from the name. */
export const originalPath = (fileId: string, name: string) =>
  inFolder(
    PHOTOS_FOLDER,
    fileId,
    formatByName(name) ? splitName(name).extension.toLowerCase() : 'bin',
  );

const PREVIEW_ENDING = 'preview.jpg';

export const previewPath = (fileId: string) => inFolder(PHOTOS_FOLDER, fileId, PREVIEW_ENDING);
export const isPreviewPath = (path: string) => path.endsWith(PREVIEW_ENDING);

/** For the thumbnail of a photo or of one bird. */
export const thumbPath = (id: string) => inFolder(THUMBS_FOLDER, id, 'jpg');
