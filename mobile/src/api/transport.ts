import {
  fillPath,
  MINUTE,
  routes,
  SERVER_TIME_HEADER,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@delivery-ops/domain';
import { create } from 'axios';
import { API_URL, REQUEST_TIMEOUT_MS } from '../config/settings';
import { saveCsv } from '../services/downloads';
import { setServerTime } from '../store/clock';
import { useConnectivity } from '../store/connectivity';
import { CallFailure, failureOf } from './failure';

const http = create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** A large file takes a while to send, and then to be read. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE;

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** One HTTP exchange, which also tells the app the server's time and whether it is there. */
export async function exchange<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  headers: Record<string, string> = {},
): Promise<RouteReply<Name>> {
  const { method, path } = routes[name];
  const { params, query, body } = input as Parts;
  try {
    const reply = await http.request<RouteReply<Name>>({
      method,
      url: fillPath(path, params),
      params: query,
      data: method === 'GET' ? undefined : (body ?? {}),
      headers,
      ...(body instanceof Uint8Array && { timeout: UPLOAD_TIMEOUT_MS }),
    });
    setServerTime(String(reply.headers[SERVER_TIME_HEADER]));
    useConnectivity.setState({ serverAnswers: true, answeredAt: Date.now() });
    return reply.data;
  } catch (error) {
    const failure = failureOf(error);
    if (failure.code === 'unreachable') useConnectivity.setState({ serverAnswers: false });
    throw failure;
  }
}

/** Saves a route's reply as a file. It may take as long as it needs, while bytes keep coming. */
export async function download<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const { params, query } = input as Parts;
  const url = http.getUri({ url: fillPath(routes[name].path, params), params: query });
  await saveCsv(url, headers, fileName).catch(() => {
    throw new CallFailure('internal', 'The download did not finish. Try again.');
  });
}
