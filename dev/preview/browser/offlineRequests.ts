/** No blob has this URL, so a request for it fails as one without a network does. */
const UNREACHABLE_URL = 'blob:offline';

/** Fails the app's HTTP requests, which all use XMLHttpRequest, while `isOffline` returns true. */
export function failRequestsWhile(isOffline: () => boolean): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      super.open(method, isOffline() ? UNREACHABLE_URL : url);
    }
  };
}
