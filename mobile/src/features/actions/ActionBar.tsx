import { allow, isOffered } from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PinnedBar } from '../../components/Page';
import { useOnline } from '../../store/connectivity';
import { isTextLarge } from '../../theme/typography';
import { useIsWide } from '../../theme/use-is-wide';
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
  const [showsRare, setShowsRare] = useState(false);
  const isWide = useIsWide();
  const offered = actions.filter(({ verdict = allow }) => isOffered(verdict));
  const usual = offered.filter(({ isRare }) => !isRare);
  const main =
    usual.find(({ verdict = allow, destructive }) => verdict.allowed && !destructive) ??
    usual[0] ??
    offered[0];
  if (!main) return null;

  const others = offered.filter((action) => action !== main);
  // In large text each button takes a line, and together they would hide the record.
  const hidden = others.filter(({ isRare = false }) => isRare || isTextLarge);
  // More would take as much room as the one action behind it.
  const rare = others.length > 1 ? hidden : [];
  const beside = others.filter((action) => !rare.includes(action));
  const reasons = (showsRare ? offered : [...beside, main]).flatMap(({ verdict = allow }) =>
    verdict.allowed ? [] : verdict.message,
  );
  const stacked = !isWide && beside.length + Math.min(rare.length, 1) > 1;
  return (
    <PinnedBar>
      {[...new Set(reasons)].map((reason) => (
        <Notice key={reason} icon="lock-closed-outline" message={reason} />
      ))}
      {showsRare && rare.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {rare.map((action) => (
            <SideAction
              key={action.label}
              {...action}
              compact
              onPress={() => {
                setShowsRare(false);
                action.onPress();
              }}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {rare.length > 0 && (
          <Button
            kind={showsRare ? 'soft' : 'outline'}
            icon={showsRare ? 'chevron-down' : 'ellipsis-horizontal'}
            label="More"
            spokenLabel="More actions"
            expanded={showsRare}
            compact={stacked}
            className="grow"
            onPress={() => setShowsRare(!showsRare)}
          />
        )}
        {beside.map((action) => (
          <SideAction key={action.label} {...action} compact={stacked} />
        ))}
        <ActionTrigger key={main.label} {...main} className={stacked ? 'w-full' : 'grow-[3]'} />
      </View>
    </PinnedBar>
  );
}

function SideAction(action: TriggerProps): ReactElement {
  const kind = action.destructive ? 'dangerOutline' : 'outline';
  return <ActionTrigger {...action} icon={undefined} kind={kind} className="grow" />;
}
