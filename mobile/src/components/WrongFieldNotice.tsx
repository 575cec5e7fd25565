import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Notice } from './Notice';

interface WrongField {
  id: string;
  message: string;
}

const Reporting = createContext<Dispatch<SetStateAction<WrongField[]>> | undefined>(undefined);

export function useReportError(label: string, error: string | undefined): void {
  const id = useId();
  const report = use(Reporting);
  useEffect(() => {
    if (!error || !report) return undefined;
    report((others) => [...others, { id, message: `${label}: ${error}` }]);
    return () => report((all) => all.filter((other) => other.id !== id));
  }, [id, label, error, report]);
}

/** Names the first wrong field under scrolling content, where the field may be out of sight. */
export function WrongFieldNotice({ children }: { children: ReactNode }): ReactElement {
  const [[first, ...others], report] = useState<WrongField[]>([]);
  const more = others.length > 0 ? ` (and ${others.length} more)` : '';
  return (
    <Reporting value={report}>
      {children}
      {first && (
        <View className="px-4 py-2">
          <Notice tone="red" message={first.message + more} />
        </View>
      )}
    </Reporting>
  );
}
