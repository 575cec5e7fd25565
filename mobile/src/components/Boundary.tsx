import { reloadAppAsync } from 'expo';
import { Component, Suspense, type ReactNode } from 'react';
import { MessageCard } from './MessageCard';
import { Page } from './Page';
import { Skeleton } from './Skeleton';

/** Shows a skeleton while a screen's code loads, and a way out if it cannot load or draw. */
export class Boundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (this.state.failed) {
      return (
        <Page>
          <MessageCard
            icon="alert-circle-outline"
            tone="red"
            title="This screen did not open"
            message="Check your connection, then reload the app."
            button={{ label: 'Reload', onPress: () => void reloadAppAsync() }}
          />
        </Page>
      );
    }
    const waiting = (
      <Page>
        <Skeleton />
      </Page>
    );
    return <Suspense fallback={waiting}>{this.props.children}</Suspense>;
  }
}
