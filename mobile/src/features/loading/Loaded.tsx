import type { ReactElement, ReactNode } from 'react';
import { failureOf } from '../../api/failure';
import type { ReadState } from '../../api/reads';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { useOnline } from '../../store/connectivity';

/** Offline, a refetch waits for the connection, and a pull would spin until then. */
export function useRefresh(read: ReadState<unknown>): () => Promise<unknown> {
  const online = useOnline();
  return async () => online && read.refetch();
}

/** Stands in for data that has not come, and says why. */
export function LoadPlaceholder({ read }: { read: ReadState<unknown> }): ReactElement {
  const online = useOnline();
  if (!online) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        tone="amber"
        title="Not saved on this device"
        message="It will load by itself when the connection is back."
      />
    );
  }
  if (!read.error) return <Skeleton />;
  const { code, message } = failureOf(read.error);
  return (
    <MessageCard
      icon={code === 'not_found' ? 'help-outline' : 'alert-circle-outline'}
      tone="red"
      title={code === 'not_found' ? 'Not found' : 'This did not load'}
      message={message}
      button={{ label: 'Retry', onPress: () => void read.refetch() }}
    />
  );
}

/** Warns that data on screen could not be refreshed. Offline, the banner says so already. */
export function StaleDataNotice({ read }: { read: ReadState<unknown> }): ReactElement | null {
  const online = useOnline();
  if (!online || !read.error) return null;
  return (
    <Notice tone="red" message={`Showing earlier data. ${read.error.message}`}>
      <Button compact kind="outline" label="Retry" onPress={() => void read.refetch()} />
    </Notice>
  );
}

interface Props<Data> {
  read: ReadState<Data>;
  children: (data: Data) => ReactNode;
}

/** A part of a screen that waits for one read. */
export function Loaded<Data>({ read, children }: Props<Data>): ReactElement {
  if (read.data === undefined) return <LoadPlaceholder read={read} />;
  return (
    <>
      <StaleDataNotice read={read} />
      {children(read.data)}
    </>
  );
}

interface PageProps<Data, Row> extends Props<Data> {
  read: ReadState<Data, Row>;
  footer?: (data: Data) => ReactNode;
  /** What to show offline of a record that has only been seen in a list. */
  summary?: (row: Row) => ReactNode;
}

/** A whole detail screen: its states, pull to refresh, and a pinned footer for its actions. */
export function LoadedPage<Data, Row>({
  read,
  footer,
  summary,
  children,
}: PageProps<Data, Row>): ReactElement {
  const { data, savedRow } = read;
  return (
    <Page onRefresh={useRefresh(read)} footer={data !== undefined && footer?.(data)}>
      {data === undefined && savedRow && summary ? (
        <>
          {summary(savedRow)}
          <Notice
            tone="grey"
            icon="time-outline"
            message="The rest will load when the connection is back."
          />
        </>
      ) : (
        <Loaded read={read}>{children}</Loaded>
      )}
    </Page>
  );
}
