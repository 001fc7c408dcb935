import { getControls, subscribeToControl } from './controls';

// Importing this module makes airplane mode fail the page's traffic to the server as a lost signal
// does. Metro stays reachable, so the page can reload while offline.

const serverHost = new URL(process.env.EXPO_PUBLIC_API_URL).host;
const openConnectionClosers = new Set();

/** A request to a revoked object URL fails with a genuine network error. */
const unreachableUrl = URL.createObjectURL(new Blob());
URL.revokeObjectURL(unreachableUrl);

const isServerUrl = (url) => new URL(url, location.href).host === serverHost;
const isBlocked = (url) => getControls().isAirplaneMode && isServerUrl(url);

function trackConnection(connection, endEventName, closeConnection) {
  openConnectionClosers.add(closeConnection);
  connection.addEventListener(endEventName, () => openConnectionClosers.delete(closeConnection));
}

const browserFetch = window.fetch.bind(window);
window.fetch = (resource, options) =>
  browserFetch(isBlocked(resource.url ?? resource) ? unreachableUrl : resource, options);

window.XMLHttpRequest = class extends XMLHttpRequest {
  open(method, url, ...options) {
    if (isServerUrl(url)) {
      trackConnection(this, 'loadend', () => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      });
    }
    super.open(method, isBlocked(url) ? unreachableUrl : url, ...options);
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    if (isBlocked(url)) this.close();
    else if (isServerUrl(url)) trackConnection(this, 'close', () => this.close());
  }

  // The socket library sends until the close event arrives, and Chromium logs each send as an error.
  send(data) {
    if (this.readyState === WebSocket.OPEN) super.send(data);
  }
};

subscribeToControl('isAirplaneMode', (isAirplaneMode) => {
  if (isAirplaneMode) openConnectionClosers.forEach((closeConnection) => closeConnection());
});
