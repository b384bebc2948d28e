import type {IncomingMessage, ServerResponse} from 'node:http';
import {parseArgs} from 'node:util';
import {runBuild, runServer} from 'metro';
import type {BackendConfig} from '../backendConfig';
import {loadPreviewConfig} from './metroConfig';
import {API_PORT, getLoopbackUrl, LOOPBACK_HOST, MAILBOX_PORT, PREVIEW_PORT} from './ports';
import {sendStaticFile} from './staticFiles';

const APP_ENTRY = 'dev/preview/appEntry';

function createMiddleware(prebuiltAppCode: string | null) {
  return (request: IncomingMessage, response: ServerResponse, next: () => void): void => {
    const [pathname] = (request.url ?? '/').split('?');
    if (pathname === '/status') {
      // A debug build on a phone probes this route before it asks for a bundle.
      response.end('packager-status:running');
    } else if (pathname === '/config.json') {
      response.end(JSON.stringify({apiBaseUrl: getLoopbackUrl(API_PORT), mailboxUrl: getLoopbackUrl(MAILBOX_PORT)} satisfies BackendConfig));
    } else if (prebuiltAppCode !== null && pathname === `/${APP_ENTRY}.bundle`) {
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8').end(prebuiltAppCode);
    } else if (!sendStaticFile(pathname, response)) {
      next();
    }
  };
}

/** With `--prebuilt`, the app is bundled once, before the port opens, and edits are ignored. */
async function servePreview(): Promise<void> {
  const {prebuilt: isPrebuilt} = parseArgs({options: {prebuilt: {type: 'boolean'}}}).values;
  const config = await loadPreviewConfig();
  // A development build, so that React's warnings reach the console and fail the tests.
  const build = isPrebuilt
    ? await runBuild(config, {entry: `${APP_ENTRY}.tsx`, platform: 'web', dev: true, minify: false})
    : null;
  await runServer(config, {
    host: LOOPBACK_HOST,
    watch: !isPrebuilt,
    unstable_priorityMiddleware: [createMiddleware(build?.code ?? null)],
  });
  console.log(`Preview: ${getLoopbackUrl(PREVIEW_PORT)}`);
}

servePreview().catch(error => {
  console.error(error);
  process.exit(1);
});
