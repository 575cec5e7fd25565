import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { IconButton } from './Button';
import { toast } from './Toasts';

/** `what` names the value in lower case: "order code". */
export function CopyButton({ what, value }: { what: string; value: string }): ReactElement {
  async function copy(): Promise<void> {
    if (await setStringAsync(value).catch(() => false)) toast.success(`Copied the ${what}`);
    else toast.error(`Could not copy the ${what}`);
  }
  return (
    <IconButton
      icon="copy-outline"
      label={`Copy ${what}`}
      tone="brand"
      size={18}
      onPress={() => void copy()}
    />
  );
}
