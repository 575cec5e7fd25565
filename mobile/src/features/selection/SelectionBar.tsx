import { refuse, type Verdict } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PinnedBar } from '../../components/Page';
import { Text } from '../../components/Text';
import { askToConfirm, type Confirmation } from '../actions/action';
import { ActionTrigger } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import { counted } from '../numbers/counted';
import type { Selection } from './use-selection';

export interface BulkAction<Item> {
  label: string;
  destructive?: boolean;
  /** The rule for one record. Those that it refuses are left out, and the confirmation says why. */
  judge: (item: Item) => Verdict;
  confirm: (items: readonly Item[]) => Confirmation;
}

interface Props<Item> {
  selection: Selection<Item>;
  noun: string;
  /** The main one first. */
  actions: readonly BulkAction<Item>[];
  /** What Select all chooses, on further pages too. */
  all: () => readonly Item[] | Promise<readonly Item[]>;
  /** Shown after the count: a total, say. */
  summary?: (chosen: readonly Item[]) => string;
}

/** Shows while rows are being chosen. `selection.choose([])` starts that. */
export function SelectionBar<Item>({
  selection,
  noun,
  actions,
  all,
  summary,
}: Props<Item>): ReactElement | null {
  const { send, busy } = useToastedSend();
  const { chosen, choose, end } = selection;
  if (!chosen) return null;

  const chooseAll = () => send(async () => void choose(await all()));
  const count = `${chosen.length.toLocaleString('en')} selected`;
  return (
    <PinnedBar>
      <View className="-ml-2 flex-row items-center gap-1">
        <IconButton icon="close" label="Stop selecting" onPress={end} />
        <Text variant="label" aria-live="polite" className="flex-1">
          {summary && chosen.length > 0 ? `${count} · ${summary(chosen)}` : count}
        </Text>
        <Button compact kind="soft" label="Select all" busy={busy} onPress={chooseAll} />
      </View>
      <View className="flex-row-reverse gap-2">
        {actions.map((action, index) => (
          <BulkTrigger
            key={action.label}
            {...action}
            chosen={chosen}
            noun={noun}
            isMain={index === 0}
          />
        ))}
      </View>
    </PinnedBar>
  );
}

interface TriggerProps<Item> extends BulkAction<Item> {
  chosen: readonly Item[];
  noun: string;
  isMain: boolean;
}

function BulkTrigger<Item>({
  label,
  destructive,
  judge,
  confirm,
  chosen,
  noun,
  isMain,
}: TriggerProps<Item>): ReactElement {
  const allowed: Item[] = [];
  const leftOut = new Map<string, number>();
  for (const item of chosen) {
    const verdict = judge(item);
    if (verdict.allowed) allowed.push(item);
    else leftOut.set(verdict.message, (leftOut.get(verdict.message) ?? 0) + 1);
  }

  function ask(): void {
    const confirmation = confirm(allowed);
    const notices = [...leftOut].map(([reason, count]) => (
      <Notice key={reason} message={`${counted(count, noun)} left out: ${reason}`} />
    ));
    askToConfirm({
      destructive,
      ...confirmation,
      body: (
        <>
          {confirmation.body}
          {notices}
        </>
      ),
    });
  }

  return (
    <ActionTrigger
      label={`${label} ${allowed.length.toLocaleString('en')}`}
      destructive={destructive}
      kind={isMain || destructive ? undefined : 'outline'}
      verdict={allowed.length > 0 ? undefined : refuse('blocked', 'Nothing to act on')}
      className="flex-1"
      onPress={ask}
    />
  );
}
