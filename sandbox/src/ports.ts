import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** For a server whose address is needed before it listens. Rejects if the port is taken. */
export async function choosePort(host: string, wanted: number): Promise<number> {
  const probe = createServer().listen(wanted, host);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
