import { areaOfEntity, areasOf, type Role } from '@delivery-ops/domain';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { call } from '../../api/client';
import { navigationRef, openRecord } from '../../services/navigation';
import { pushChannel, raiseLocally } from '../../services/push/local-channel';
import { tray } from '../../services/push/tray';
import type { PushTarget } from '../../services/push/types';
import { useOnline } from '../../store/connectivity';
import { usePushSettings } from '../../store/push-settings';
import { useSession, useStaff } from '../../store/session';
import { AlertBanner } from './AlertBanner';
import { createNotifier } from './notifier';
import { takeUntold, useOpenAlerts } from './open-alerts';

function openTarget(role: Role, { entityType, entityId }: PushTarget): void {
  // The notification may have been meant for whoever was signed in before.
  if (entityType && entityId && areasOf[role].includes(areaOfEntity[entityType])) {
    openRecord(entityType, entityId);
  } else {
    navigationRef.dispatch(CommonActions.navigate('Alerts'));
  }
}

async function postDeviceToken(): Promise<void> {
  const token = await pushChannel.register();
  await call('registerDevice', { body: { token, platform: Platform.OS } });
}

function leaveNothingIfSignedOut(): void {
  if (!useSession.getState().staff) void tray.clear();
}

/** Turns the server's new alerts into notifications, and their taps into screens. */
export function AlertDelivery(): ReactElement {
  const { id: staffId, role } = useStaff();
  const online = useOnline();
  const open = useOpenAlerts()?.items;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const preparations = [usePushSettings.persist.rehydrate(), tray.askPermission()];
    void Promise.allSettled(preparations).then(() => setReady(true));
    return leaveNothingIfSignedOut;
  }, []);
  useEffect(() => pushChannel.onReceive(createNotifier()), []);
  useEffect(() => pushChannel.onOpen((target) => openTarget(role, target)), [role]);

  useEffect(() => {
    // Alerts arrive without it, and it is posted again at each reconnection.
    if (online) postDeviceToken().catch(() => undefined);
  }, [online]);

  useEffect(() => {
    if (ready && open) raiseLocally(takeUntold(staffId, open));
  }, [ready, open, staffId]);

  return <AlertBanner />;
}
