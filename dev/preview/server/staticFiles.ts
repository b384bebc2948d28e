import {createReadStream} from 'node:fs';
import type {ServerResponse} from 'node:http';
import path from 'node:path';

const FILE_PATHS_BY_URL: Record<string, string> = {
  '/': 'dev/preview/public/index.html',
  '/loader.js': 'dev/preview/public/loader.js',
  '/page.css': 'dev/preview/public/page.css',
  '/panel.css': 'dev/preview/public/panel.css',
  '/vendor/canvaskit.js': 'node_modules/canvaskit-wasm/bin/full/canvaskit.js',
  '/vendor/canvaskit.wasm': 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  '/vendor/sql-wasm.js': 'node_modules/sql.js/dist/sql-wasm.js',
  '/vendor/sql-wasm.wasm': 'node_modules/sql.js/dist/sql-wasm.wasm',
};

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Returns false, and sends nothing, when `pathname` is not one of the preview's files. */
export function sendStaticFile(pathname: string, response: ServerResponse): boolean {
  const filePath = FILE_PATHS_BY_URL[pathname];
  if (filePath === undefined) {
    return false;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  createReadStream(filePath)
    .on('error', error => response.destroy(error))
    .pipe(response);
  return true;
}
