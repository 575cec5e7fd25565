import { LIVE_BEAT_MS, liveMessage, liveProtocols, routes, SECOND } from '@delivery-ops/domain';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import ReconnectingWebSocket from 'partysocket/ws';
import { AppState } from 'react-native';
import { API_URL } from '../config/settings';
import { useConnectivity } from '../store/connectivity';
import { useSession } from '../store/session';
import { loadStaff } from './client';
import { failureOf } from './failure';
import { refreshReads } from './refresh';

const LIVE_URL = API_URL.replace(/^http/, 'ws') + routes.openLiveChannel.path;
const DEAD_AFTER_MS = 2.5 * LIVE_BEAT_MS;

// partysocket copies each message into a `MessageEvent`, which React Native does not define. The
// copy goes only to added listeners, and there are none here.
if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent: Event });

/** Runs before each attempt: it renews the token and finds out whether the server is back. */
async function credentials(): Promise<string[]> {
  await loadStaff().catch((error: unknown) => {
    if (failureOf(error).code === 'timeout') useConnectivity.setState({ serverAnswers: false });
    throw error;
  });
  return liveProtocols(useSession.getState().tokens?.accessToken ?? '');
}

function noteNetwork({ isConnected }: NetworkState): void {
  useConnectivity.setState({ hasNetwork: isConnected !== false });
}

/** Keeps the cache and the online state current until the returned function is called. */
export function stayLive(): () => void {
  const socket = new ReconnectingWebSocket(LIVE_URL, credentials, {
    // The spread keeps every phone from returning to a restarted server in the same instant.
    minReconnectionDelay: (0.5 + Math.random() / 2) * SECOND,
    maxReconnectionDelay: 5 * SECOND,
    connectionTimeout: 10 * SECOND,
  });
  const isOpen = () => socket.readyState === socket.OPEN;

  let silence: ReturnType<typeof setTimeout> | undefined;
  function expectBeat(): void {
    clearTimeout(silence);
    silence = setTimeout(() => isOpen() && socket.reconnect(), DEAD_AFTER_MS);
  }

  socket.onopen = () => {
    useConnectivity.setState({ serverAnswers: true });
    expectBeat();
    refreshReads();
  };
  socket.onmessage = ({ data }) => {
    expectBeat();
    // A message that only a newer server knows is taken to mean that anything may have changed.
    const { data: message } = liveMessage.safeParse(JSON.parse(String(data)));
    if (message?.type === 'changed') refreshReads(message.changes);
    else if (message?.type !== 'beat') refreshReads();
  };

  const stopWatching = useConnectivity.subscribe((now, before) => {
    const lostServer = before.serverAnswers && !now.serverAnswers;
    const foundNetwork = !before.hasNetwork && now.hasNetwork;
    if (foundNetwork || (lostServer && isOpen())) socket.reconnect();
  });
  const checkNetwork = () => void getNetworkStateAsync().then(noteNetwork);
  const network = addNetworkStateListener(noteNetwork);
  // A suspended app's socket can look open long after the server has dropped it.
  let wasAway = false;
  const foreground = AppState.addEventListener('change', (state) => {
    wasAway ||= state === 'background';
    if (state !== 'active') return;
    checkNetwork();
    if (wasAway || !isOpen()) socket.reconnect();
    wasAway = false;
  });
  checkNetwork();

  return () => {
    stopWatching();
    network.remove();
    foreground.remove();
    clearTimeout(silence);
    socket.close();
  };
}
