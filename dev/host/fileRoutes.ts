import { createWriteStream } from 'node:fs';
import { mkdir, rm, utimes } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import express, { type Router } from 'express';

import { SAMPLES_DIR } from '../samples/shots';
import { ROUTES } from './routes';

/** Where the browser's pickers put their copies, in app storage. */
const PICKED_FOLDER = 'picked';

export function isPickedPath(path: string): boolean {
  const [top, ...names] = path.split('/');
  const isPlain = (name: string) => !/^\.{0,2}$|[\\\0]/.test(name);
  return top === PICKED_FOLDER && names.length > 0 && names.every(isPlain);
}

const folder = (root: string) =>
  express.static(root, {
    fallthrough: false,
    index: false,
    redirect: false,
    dotfiles: 'allow',
    setHeaders(response) {
      // A file that was picked may be a web page: it is never run, nor lent to another site.
      response.setHeader('Content-Security-Policy', 'sandbox allow-downloads');
      response.setHeader('Cross-Origin-Resource-Policy', 'same-origin');
    },
  });

/** Lets the page see app storage and put picked files into it. */
export function fileRoutes(dataDir: string): Router {
  const router = express.Router();
  router.use(ROUTES.files, folder(dataDir));
  router.use(ROUTES.samples, folder(SAMPLES_DIR));

  router.put<string, { names: string[] }>(`${ROUTES.uploads}/*names`, async (request, response) => {
    const path = [PICKED_FOLDER, ...request.params.names].join('/');
    if (!isPickedPath(path)) {
      response.sendStatus(400);
      return;
    }
    const target = join(dataDir, path);
    await mkdir(dirname(target), { recursive: true });
    try {
      await pipeline(request, createWriteStream(target));
    } catch (error) {
      await rm(target, { force: true });
      throw error;
    }
    const modifiedAt = Number(request.query.modifiedAt);
    if (modifiedAt > 0) await utimes(target, new Date(), new Date(modifiedAt));
    response.type('text').send(path);
  });

  return router;
}
