import { IncomingMessage } from 'node:http';

/**
 * Node hands every request with an `Upgrade` header to the WebSocket server, its body unread, and
 * Java's HTTP client offers `h2c` by default. Such a request must be served as if it had offered
 * nothing. Node 20 has no option for that, but it goes by the request's `upgrade` property.
 */
export class RequestWithWebSocketUpgradeOnly extends IncomingMessage {
  declare private offersUpgrade: boolean;

  get upgrade(): boolean {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === 'websocket';
  }

  set upgrade(offersUpgrade: boolean) {
    this.offersUpgrade = offersUpgrade;
  }
}
