import type { AlertGroup } from '@delivery-ops/domain';

export type Unsubscribe = () => void;

/** What a tap opens: what an alert is about or, with nothing named, the list of open alerts. */
export type PushTarget = Partial<
  Pick<AlertGroup, 'category' | 'entityType' | 'entityId' | 'group'>
>;

/** How alerts reach this device. A push vendor would be another version of it. */
export interface PushChannel {
  /** Gives the token by which the backend knows this device. */
  register(): Promise<string>;
  onReceive(handler: (alerts: AlertGroup[]) => void): Unsubscribe;
  /** Also hears the tap that started the app. */
  onOpen(handler: (target: PushTarget) => void): Unsubscribe;
}

export interface TrayItem {
  /** Showing an id again replaces the earlier item. */
  id: string;
  title: string;
  body: string;
  target: PushTarget;
  /** Only brings an item up to date, with no sound. */
  quiet?: boolean;
}

/** Where notifications appear: the system's tray on a phone, a banner in a browser. */
export interface Tray {
  askPermission(): Promise<void>;
  isDenied(): Promise<boolean>;
  show(item: TrayItem): Promise<void>;
  dismiss(id: string): Promise<void>;
  clear(): Promise<void>;
  onTap: PushChannel['onOpen'];
}
