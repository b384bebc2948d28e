/* global CanvasKitInit */

const PANEL_MIN_WIDTH_PX = 860;

function loadScript(src) {
  return new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {src, onload: resolve});
    // A script element hides the response body, in which Metro explains a failed build.
    script.onerror = () =>
      fetch(src)
        .then(response => response.json())
        .then(body => reject(new Error(body.message)), reject);
    document.head.append(script);
  });
}

function loadBundle(entry) {
  return loadScript(`/dev/preview/${entry}.bundle?platform=web&dev=true&lazy=false`);
}

async function loadApp() {
  await Promise.all([
    loadScript('/vendor/canvaskit.js'),
    loadScript('/vendor/sql-wasm.js'),
    // Text is measured once, so the fonts must be ready before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  // react-native-skia reads this global when it is imported.
  window.CanvasKit = await CanvasKitInit({locateFile: fileName => `/vendor/${fileName}`});
  await loadBundle('appEntry');
}

function loadPanel() {
  document.head.append(
    Object.assign(document.createElement('link'), {rel: 'stylesheet', href: '/panel.css'}),
  );
  return loadBundle('panelEntry');
}

function showFailure(error) {
  document.getElementById('loading')?.classList.add('failed');
  document.getElementById('loading-message')?.replaceChildren(String(error));
}

window.addEventListener('error', event => showFailure(event.error));
window.addEventListener('unhandledrejection', event => showFailure(event.reason));

const isFramed = window.parent !== window;
document.documentElement.classList.toggle('framed', isFramed);
if (isFramed || window.innerWidth < PANEL_MIN_WIDTH_PX) {
  loadApp();
} else {
  loadPanel();
}
