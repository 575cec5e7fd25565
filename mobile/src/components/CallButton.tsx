import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { IconButton } from './Button';
import { toast } from './Toasts';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  function call(): void {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast.error(`This device cannot place calls. The number is ${phone}.`),
    );
  }
  return <IconButton icon="call-outline" label={`Call ${name}`} tone="brand" onPress={call} />;
}
