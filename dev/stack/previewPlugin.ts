import type { ServerResponse } from 'node:http';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Connect, Plugin } from 'vite';
import type { MapFeature } from '../baseMap/readMapFeatures';
import { AIRPLANE_MODE_COOKIE, type PreviewInfo, type SignInMail } from '../previewInfo';
import type { MailCatcher } from './mailCatcher';

interface PreviewOptions {
  info: PreviewInfo;
  mapFeatures: MapFeature[];
  mailCatcher: MailCatcher;
  backendUrl: string;
}

function streamMail(mailCatcher: MailCatcher, response: ServerResponse) {
  const sendMail = (mail: SignInMail) => response.write(`data: ${JSON.stringify(mail)}\n\n`);
  response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
  mailCatcher.events.on('mail', sendMail);
  response.on('close', () => mailCatcher.events.off('mail', sendMail));
}

function sendTile(tileIndex: GeoJSONVT, path: string, response: ServerResponse) {
  const [zoom, x, y] = path.slice(1).split('/').map(Number);
  const tile = tileIndex.getTile(zoom, x, y);
  response.end(tile ? fromGeojsonVt({ base: tile }, { version: 2, extent: 4096 }) : undefined);
}

/** Serves the base map, the caught mail and a proxy to the backend, beside the page. */
export function createPreviewPlugin({
  info,
  mapFeatures,
  mailCatcher,
  backendUrl,
}: PreviewOptions): Plugin {
  const tileIndex = new GeoJSONVT({ type: 'FeatureCollection', features: mapFeatures });
  const proxy = {
    '/api/': { target: backendUrl, rewrite: (path: string) => path.replace('/api', '') },
  };

  function addMiddlewares({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/preview/info', (_request, response) => response.end(JSON.stringify(info)));
    middlewares.use('/preview/mail', (_request, response) => streamMail(mailCatcher, response));
    middlewares.use('/preview/tiles', (request, response) =>
      sendTile(tileIndex, request.url ?? '', response),
    );
    middlewares.use('/api', (request, _response, next) => {
      if (request.headers.cookie?.includes(`${AIRPLANE_MODE_COOKIE}=true`)) {
        request.socket.destroy();
      } else {
        next();
      }
    });
  }

  return {
    name: 'spanwise-preview',
    config: () => ({ server: { host: '127.0.0.1', proxy } }),
    configureServer: addMiddlewares,
    configurePreviewServer: addMiddlewares,
  };
}
