import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { resolve } from 'node:path';

import express, { type ErrorRequestHandler } from 'express';
import { createProxyServer } from 'http-proxy-3';
import { WebSocketServer } from 'ws';

import { BRIDGE_PATH, type Service } from '../bridge/protocol';
import { serveBridge } from '../bridge/server';
import { LOOPBACK } from '../node/loopback';
import { fileRoutes } from './fileRoutes';
import { isFromOwnPage } from './guard';
import { ROUTES } from './routes';

const ICON_DIR = resolve(__dirname, '../../assets/icon');

/** The web app comes from a running Metro or from a folder that Expo exported. */
export type WebApp = { bundlerUrl: string } | { folder: string };

export type ServerOptions = {
  /** A free one, unless given. */
  port?: number;
  dataDir: string;
  web: WebApp;
  /** Asked anew for each page that connects. */
  services(): Promise<Record<string, Service>>;
};

const answerPlainly: ErrorRequestHandler = (error: { status?: number }, _, response, _next) => {
  if (response.headersSent) response.destroy();
  else response.sendStatus(error.status ?? 500);
};

/** Serves the web app, the bridge and the data folder, to this computer only. */
export async function startServer({ port = 0, dataDir, web, services }: ServerOptions) {
  const bundler = 'bundlerUrl' in web ? createProxyServer({ target: web.bundlerUrl }) : null;
  // A tab that closes resets its hot-reload socket, which the proxy would otherwise throw for.
  bundler?.on('error', () => {});
  const bridges = new WebSocketServer({ noServer: true });
  const sockets = new Set<Socket>();

  const app = express();
  app.use((request, response, next) =>
    isFromOwnPage(request) ? next() : response.sendStatus(403),
  );
  app.use(fileRoutes(dataDir));
  app.get('/favicon.ico', (_, response) => response.sendFile('favicon.png', { root: ICON_DIR }));
  if ('folder' in web) {
    app.use(express.static(web.folder));
    app.get(ROUTES.app, (_, response) => response.sendFile('index.html', { root: web.folder }));
  }
  if (bundler) app.use((request, response, next) => bundler.web(request, response, {}, next));
  app.use(answerPlainly);

  const server = createServer(app);
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.on('upgrade', (request, socket, head) => {
    const hangUp = () => socket.destroy();
    socket.on('error', hangUp);
    if (!isFromOwnPage(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (request.url === BRIDGE_PATH) {
      services().then((offered) => {
        bridges.handleUpgrade(request, socket, head, (page) => serveBridge(page, offered));
      }, hangUp);
    } else if (bundler) {
      bundler.ws(request, socket, head, {}, hangUp);
    } else {
      hangUp();
    }
  });
  await once(server.listen(port, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    /** Open pages then connect again and start afresh. */
    dropPages: () => bridges.clients.forEach((page) => page.close()),
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
  };
}
