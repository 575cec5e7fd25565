import type { Role } from '@delivery-ops/domain';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { call } from '../../api/client';
import { navigationRef } from '../../services/navigation';
import { pushChannel, raiseLocally } from '../../services/push/local-channel';
import { tray } from '../../services/push/tray';
import type { PushTarget } from '../../services/push/types';
import { useOnline } from '../../store/connectivity';
import { usePushSettings } from '../../store/push-settings';
import { useSession, useStaff } from '../../store/session';
import { startNotifying } from './notifier';
import { takeUntold, useOpenAlerts } from './open-alerts';
import { openerOf } from './targets';

function openTarget(role: Role, target: PushTarget): void {
  const open = openerOf(role, target);
  if (open) open();
  else navigationRef.dispatch(CommonActions.navigate('Alerts'));
}

async function postDeviceToken(): Promise<void> {
  const token = await pushChannel.register();
  await call('registerDevice', { body: { token, platform: Platform.OS } });
}

function leaveNothingIfSignedOut(): void {
  if (!useSession.getState().staff) void tray.clear();
}

/** Turns the server's new alerts into notifications that go with their cause, and their taps into screens. */
export function AlertDelivery(): null {
  const { id: staffId, role } = useStaff();
  const online = useOnline();
  const open = useOpenAlerts();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const preparations = [usePushSettings.persist.rehydrate(), tray.askPermission()];
    void Promise.allSettled(preparations).then(() => setReady(true));
    return leaveNothingIfSignedOut;
  }, []);
  useEffect(() => startNotifying(staffId), [staffId]);
  useEffect(() => pushChannel.onOpen((target) => openTarget(role, target)), [role]);

  useEffect(() => {
    // Alerts arrive without it, and it is posted again at each reconnection.
    if (online) postDeviceToken().catch(() => undefined);
  }, [online]);

  useEffect(() => {
    if (ready && open) raiseLocally(takeUntold(staffId, open));
  }, [ready, open, staffId]);

  const wereOpen = useRef(open);
  useEffect(() => {
    const ended = wereOpen.current?.filter(({ id }) => !open?.some((alert) => alert.id === id));
    for (const { id } of ended ?? []) void tray.dismiss(id);
    wereOpen.current = open;
  }, [open]);

  return null;
}
