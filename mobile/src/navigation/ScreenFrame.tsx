import { useIsFocused } from '@react-navigation/native';
import { use, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { ScreenIsVisible } from '../api/reads';
import { Boundary } from '../components/Boundary';
import { NotePinnedHeight } from '../components/Page';
import { AlertBanner } from '../features/alerts/AlertBanner';
import { OfflineBanner } from '../features/loading/OfflineBanner';
import { IsSideList } from './Panes';

interface Props {
  topBar: ReactElement;
  children: ReactNode;
}

/**
 * Around every screen. A tap that opens one waits for its top bar alone: drawing its content,
 * and stopping the reads of the screen beneath, come next.
 */
export function ScreenFrame({ topBar, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const isVisible = use(IsSideList) || isFocused;
  const hasOpened = useDeferredValue(true, false);
  const [pinnedHeight, setPinnedHeight] = useState(0);
  // A browser only covers the other tabs, so the Tab key would still reach their buttons.
  const hiding = isVisible ? '' : 'web:[content-visibility:hidden]';
  return (
    <ScreenIsVisible value={useDeferredValue(isVisible)}>
      <KeyboardAvoidingView behavior="padding" className={`flex-1 ${hiding}`}>
        {topBar}
        <OfflineBanner />
        <NotePinnedHeight value={setPinnedHeight}>
          {hasOpened && <Boundary>{children}</Boundary>}
        </NotePinnedHeight>
        {isFocused && <AlertBanner above={pinnedHeight} />}
      </KeyboardAvoidingView>
    </ScreenIsVisible>
  );
}
