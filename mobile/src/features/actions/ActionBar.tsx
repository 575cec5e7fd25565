import { allow, isOffered } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PinnedBar } from '../../components/Page';
import { useOnline } from '../../store/connectivity';
import type { Action } from './action';

type TriggerProps = Action & Omit<ButtonProps, 'disabled'>;

/** One action's button: absent when it does not apply, disabled when refused or offline. */
export function ActionTrigger({
  verdict = allow,
  destructive = false,
  kind = destructive ? 'dangerOutline' : 'primary',
  ...button
}: TriggerProps): ReactElement | null {
  const online = useOnline();
  if (!isOffered(verdict)) return null;
  return <Button {...button} kind={kind} disabled={!online || !verdict.allowed} />;
}

/** A record's actions, most likely first. The first that can be taken is the main button. */
export function ActionBar({ actions }: { actions: readonly Action[] }): ReactElement | null {
  const offered = actions.filter(({ verdict = allow }) => isOffered(verdict));
  const main =
    offered.find(({ verdict = allow, destructive }) => verdict.allowed && !destructive) ??
    offered[0];
  if (!main) return null;

  const others = offered.filter((action) => action !== main);
  const reasons = offered.flatMap(({ verdict = allow }) =>
    verdict.allowed ? [] : verdict.message,
  );
  const stacked = others.length > 1;
  return (
    <PinnedBar>
      {[...new Set(reasons)].map((reason) => (
        <Notice key={reason} icon="lock-closed-outline" message={reason} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {others.map((action) => (
          <ActionTrigger
            key={action.label}
            {...action}
            icon={undefined}
            kind={action.destructive ? 'dangerOutline' : 'outline'}
            compact={stacked}
            className="grow"
          />
        ))}
        <ActionTrigger key={main.label} {...main} className={stacked ? 'w-full' : 'grow-[3]'} />
      </View>
    </PinnedBar>
  );
}
