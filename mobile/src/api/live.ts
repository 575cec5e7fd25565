import { LIVE_BEAT_MS, liveMessage, liveProtocols, routes, SECOND } from '@delivery-ops/domain';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import ReconnectingWebSocket from 'partysocket/ws';
import { AppState } from 'react-native';
import { API_URL } from '../config/settings';
import { isOnline, POLL_SECONDS, useConnectivity } from '../store/connectivity';
import { useSession } from '../store/session';
import { loadStaff } from './client';
import { applyChanges, refreshReads } from './refresh';
import { startWatching } from './watching';

const LIVE_URL = API_URL.replace(/^http/, 'ws') + routes.openLiveChannel.path;
// A network that drops without a word is noticed within the sum of these two.
const SUSPECT_AFTER_MS = 1.5 * LIVE_BEAT_MS;
const ANSWER_WITHIN_MS = 5.5 * SECOND;

// partysocket copies each message into a `MessageEvent`, which React Native does not define. The
// copy goes only to added listeners, and there are none here.
if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent: Event });

/** Finds out whether the server is there, without waiting as long as a request may. */
async function probe(): Promise<void> {
  const giveUp = () => useConnectivity.setState({ serverAnswers: false });
  const deadline = setTimeout(giveUp, ANSWER_WITHIN_MS);
  // Any other reply that comes meanwhile is as good an answer.
  const stopListening = useConnectivity.subscribe(({ answeredAt }, before) => {
    if (answeredAt !== before.answeredAt) clearTimeout(deadline);
  });
  await loadStaff().finally(() => {
    clearTimeout(deadline);
    stopListening();
  });
}

/** Runs before each attempt, which so has a fresh token. */
async function credentials(): Promise<string[]> {
  await probe();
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

  const watching = startWatching((json) => isOpen() && socket.send(json));

  let silence: ReturnType<typeof setInterval> | undefined;
  function expectBeat(): void {
    let wasSuspect = false;
    clearInterval(silence);
    silence = setInterval(() => {
      if (wasSuspect && isOpen()) socket.reconnect();
      else probe().catch(() => undefined);
      wasSuspect = true;
    }, SUSPECT_AFTER_MS);
  }
  expectBeat();

  // Looks twice for each poll, and a socket that is merely reconnecting is not seen shut both times.
  let timesShut = 0;
  const polling = setInterval(
    () => {
      timesShut = isOpen() || !isOnline(useConnectivity.getState()) ? 0 : timesShut + 1;
      if (timesShut === 0 || timesShut % 2 === 1) return;
      useConnectivity.setState({ isPolling: true });
      refreshReads();
    },
    (POLL_SECONDS * SECOND) / 2,
  );

  socket.onopen = () => {
    useConnectivity.setState({ serverAnswers: true, isPolling: false });
    expectBeat();
    watching.review('new');
    refreshReads();
  };
  socket.onmessage = ({ data }) => {
    expectBeat();
    // A message that only a newer server knows is taken to mean that anything may have changed.
    const { data: message } = liveMessage.safeParse(JSON.parse(String(data)));
    if (message?.type === 'changed') applyChanges(message);
    else if (message?.type === 'beat') watching.review();
    else refreshReads();
  };

  const stopListening = useConnectivity.subscribe((now, before) => {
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
    stopListening();
    network.remove();
    foreground.remove();
    watching.stop();
    clearInterval(silence);
    clearInterval(polling);
    socket.close();
  };
}
