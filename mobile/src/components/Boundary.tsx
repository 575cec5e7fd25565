import { reloadAppAsync } from 'expo';
import { Component, Suspense, type ReactNode } from 'react';
import { Page } from './Page';
import { Placard } from './Placard';
import { Skeleton } from './Skeleton';

const waitingScreen = (
  <Page>
    <Skeleton />
  </Page>
);

const failedScreen = (
  <Page>
    <Placard
      icon="alert-circle-outline"
      tone="red"
      title="This screen did not open"
      message="Check your connection, then reload the app."
      button={{ label: 'Reload', onPress: () => void reloadAppAsync() }}
    />
  </Page>
);

interface Props {
  whileLoading?: ReactNode;
  ifFailed?: ReactNode;
  children: ReactNode;
}

/** Stands in for a screen, or a part of one, while its code loads and if it cannot load or draw. */
export class Boundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    const { whileLoading = waitingScreen, ifFailed = failedScreen, children } = this.props;
    return this.state.failed ? ifFailed : <Suspense fallback={whileLoading}>{children}</Suspense>;
  }
}
