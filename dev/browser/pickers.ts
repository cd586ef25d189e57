import type { Picked, PickersPort } from '@/ports/device';

import { encodePath, ROUTES } from '../host/routes';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

const UPLOADS_AT_ONCE = 4;

export function chooseFiles(options: InputOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  return new Promise((resolve) => {
    function finish(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

/** Copies files to where the core can read them, keeping their folders and modified times. */
export async function upload(files: File[]): Promise<Picked[]> {
  const batch = crypto.randomUUID();
  const waiting = files.entries();
  const picked: Picked[] = [];

  async function work(): Promise<void> {
    for (const [index, file] of waiting) {
      // Loose files can come from several folders and share a name.
      const path = encodePath(`${batch}/${file.webkitRelativePath || `${index}/${file.name}`}`);
      const url = `${ROUTES.uploads}/${path}?modifiedAt=${file.lastModified}`;
      const response = await fetch(url, { method: 'PUT', body: file });
      if (!response.ok) throw new Error(`${file.name} could not be copied.`);
      picked[index] = { path: await response.text(), name: file.name, temporary: true };
    }
  }

  await Promise.all(Array.from({ length: UPLOADS_AT_ONCE }, work));
  return picked;
}

export const browserPickers: PickersPort = {
  async folder() {
    const files = await chooseFiles({ webkitdirectory: true });
    const [copy] = await upload(files);
    const [name, ...below] = files[0]?.webkitRelativePath.split('/') ?? [];
    if (!copy || !name) return null;
    return { path: copy.path.split('/').slice(0, -below.length).join('/'), name, temporary: true };
  },
  photoFiles: async () => upload(await chooseFiles({ multiple: true })),
  document: async () => (await upload(await chooseFiles({})))[0] ?? null,
  libraryPhotos: async () =>
    upload(await chooseFiles({ multiple: true, accept: 'image/*,.heic,.heif,.hif' })),
  library: null,
};
