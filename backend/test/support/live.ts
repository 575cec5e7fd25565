import { liveProtocols } from '@delivery-ops/domain';
import WebSocket from 'ws';

export function openLiveSocket(origin, accessToken) {
  return new WebSocket(`${origin.replace('http', 'ws')}/api/v1/live`, liveProtocols(accessToken));
}
