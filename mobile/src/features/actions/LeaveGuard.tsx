import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { askBeforeUnloading } from '../../services/unloading';

/** Asks before the screen closes on unsaved work. It needs no server, so it also works offline. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  useEffect(() => (active ? askBeforeUnloading() : undefined), [active]);
  if (!leaving) return null;

  const stay = (): void => setLeaving(undefined);
  return (
    <Dialog
      title="Discard your changes?"
      onClose={stay}
      buttons={
        <>
          <Button label="Keep editing" kind="outline" className="flex-1" onPress={stay} />
          <Button
            label="Discard"
            kind="danger"
            className="flex-1"
            onPress={() => navigation.dispatch(leaving)}
          />
        </>
      }
    >
      <Text tone="secondary">What you typed has not been saved.</Text>
    </Dialog>
  );
}
