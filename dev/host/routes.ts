/** What the dev host serves besides the web app and the bridge. */
export const ROUTES = {
  /** The app alone, filling the window. The front page adds the dev panel. */
  app: '/app',
  files: '/files',
  uploads: '/uploads',
  samples: '/samples',
} as const;

export const encodePath = (path: string) => path.split('/').map(encodeURIComponent).join('/');
