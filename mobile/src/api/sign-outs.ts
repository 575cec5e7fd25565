import { SECOND } from '@delivery-ops/domain';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { useSession } from '../store/session';
import { failureOf } from './failure';
import { exchange } from './transport';

const RESEND_EVERY = 10 * SECOND;

/** Only the token's digest stays on the device: it can end the sign-in, and cannot use it. */
export async function signOutOnServer(refreshToken: string): Promise<void> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, refreshToken, {
    encoding: CryptoEncoding.BASE64,
  });
  useSession.setState(({ unsentSignOuts = [] }) => ({
    unsentSignOuts: [...unsentSignOuts, digest],
  }));
  await sendSignOuts();
}

/** Tells the server of sign-outs made offline, until the returned function is called. */
export function keepSendingSignOuts(): () => void {
  const timer = setInterval(() => void sendSignOuts(), RESEND_EVERY);
  void sendSignOuts();
  return () => clearInterval(timer);
}

async function sendSignOuts(): Promise<void> {
  for (const tokenDigest of useSession.getState().unsentSignOuts ?? []) {
    try {
      await exchange('signOut', { body: { tokenDigest } });
    } catch (error) {
      const hadEnded = failureOf(error).status === 401;
      if (!hadEnded) return;
    }
    useSession.setState(({ unsentSignOuts }) => ({
      unsentSignOuts: unsentSignOuts?.filter((digest) => digest !== tokenDigest),
    }));
  }
}
