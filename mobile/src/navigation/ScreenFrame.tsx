import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { ScreenIsFocused } from '../api/reads';
import { Boundary } from '../components/Boundary';
import { AlertBanner } from '../features/alerts/AlertBanner';
import { OfflineBanner } from '../features/loading/OfflineBanner';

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
  const hasOpened = useDeferredValue(true, false);
  // A browser only covers the other screens, so the Tab key would still reach their buttons.
  const hiding = isFocused ? '' : 'web:[content-visibility:hidden]';
  return (
    <ScreenIsFocused value={useDeferredValue(isFocused)}>
      <KeyboardAvoidingView role="main" behavior="padding" className={`flex-1 ${hiding}`}>
        {topBar}
        <OfflineBanner />
        {isFocused && <AlertBanner />}
        {hasOpened && <Boundary>{children}</Boundary>}
      </KeyboardAvoidingView>
    </ScreenIsFocused>
  );
}
