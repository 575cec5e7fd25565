import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { useNavigator } from '../../services/navigation';
import { useCan } from '../../store/session';

function useDispatchLink() {
  const navigator = useNavigator();
  const onPress = () => navigator.navigate('Dispatch');
  return useCan('orders.manage') ? ({ icon: 'flash', label: 'Dispatch', onPress } as const) : null;
}

export function DispatchButton({ waiting = 0 }: { waiting?: number }): ReactElement | null {
  const link = useDispatchLink();
  const count = waiting > 0 ? ` · ${waiting.toLocaleString('en')} waiting` : '';
  return link && <Button {...link} label={link.label + count} />;
}

/** For a top bar. */
export function DispatchIcon(): ReactElement | null {
  const link = useDispatchLink();
  return link && <IconButton {...link} tone="brand" />;
}
