import type { ReactElement, ReactNode } from 'react';
import { failureOf } from '../../api/failure';
import type { Reading } from '../../api/reads';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Placard } from '../../components/Placard';
import { Skeleton } from '../../components/Skeleton';
import { useOnline } from '../../store/connectivity';

/** Offline, a refetch waits for the connection, and a pull would spin until then. */
export function useRefresh(reading: Reading<unknown>): () => Promise<unknown> {
  const online = useOnline();
  return async () => online && reading.refetch();
}

/** Stands in for data that has not come, and says why. */
export function Missing({ reading }: { reading: Reading<unknown> }): ReactElement {
  const online = useOnline();
  if (!online) {
    return (
      <Placard
        icon="cloud-offline-outline"
        tone="amber"
        title="Not saved on this device"
        message="It will load by itself when the connection is back."
      />
    );
  }
  if (!reading.error) return <Skeleton />;
  const { code, message } = failureOf(reading.error);
  return (
    <Placard
      icon={code === 'not_found' ? 'help-outline' : 'alert-circle-outline'}
      tone="red"
      title={code === 'not_found' ? 'Not found' : 'This did not load'}
      message={message}
      button={{ label: 'Retry', onPress: () => void reading.refetch() }}
    />
  );
}

/** Warns that data on screen could not be refreshed. Offline, the banner says so already. */
export function Outdated({ reading }: { reading: Reading<unknown> }): ReactElement | null {
  const online = useOnline();
  if (!online || !reading.error) return null;
  return (
    <Notice tone="red" message={`Showing earlier data. ${reading.error.message}`}>
      <Button compact kind="outline" label="Retry" onPress={() => void reading.refetch()} />
    </Notice>
  );
}

interface Props<Data> {
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}

/** A part of a screen that waits for one read. */
export function Loaded<Data>({ reading, children }: Props<Data>): ReactElement {
  if (reading.data === undefined) return <Missing reading={reading} />;
  return (
    <>
      <Outdated reading={reading} />
      {children(reading.data)}
    </>
  );
}

/** A whole detail screen: its states, pull to refresh, and a pinned footer for its actions. */
export function LoadedPage<Data>({
  reading,
  footer,
  children,
}: Props<Data> & { footer?: (data: Data) => ReactNode }): ReactElement {
  return (
    <Page
      onRefresh={useRefresh(reading)}
      footer={reading.data !== undefined && footer?.(reading.data)}
    >
      <Loaded reading={reading}>{children}</Loaded>
    </Page>
  );
}
