import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ListState } from '../../api/reads';
import type { BulkOutcome } from './bulk-outcome';

/** Makes a row a checkbox. */
export interface RowChoice {
  chosen: boolean;
  toggle: () => void;
}

export interface Selection<Item> {
  /** As the list shows them now. Undefined until the person starts to choose. */
  chosen?: readonly Item[];
  /** Replaces what is chosen, leaving out what cannot be. With `[]`, it starts a selection. */
  choose: (items: readonly Item[]) => void;
  choiceOf: (item: Item) => RowChoice | undefined;
  /** Ends the selection. Gives the toast if nothing was refused, and else sets `outcome`. */
  finish: (outcome: BulkOutcome) => string | undefined;
  /** For `BulkResults`, in place of the list. */
  outcome?: BulkOutcome;
  end: () => void;
}

interface State<Item> {
  identity?: string;
  chosen?: ReadonlyMap<string, Item>;
  /** The rows that `chosen` was last checked against. */
  rows?: readonly Item[];
  outcome?: BulkOutcome;
}

/** Chooses rows of a live list. A row that leaves it, or can no longer be chosen, drops out. */
export function useSelection<Item extends { id: string }>(
  { identity, data: rows, loadMore }: Pick<ListState<Item>, 'identity' | 'data' | 'loadMore'>,
  canChoose: (item: Item) => boolean,
): Selection<Item> {
  const [stored, store] = useState<State<Item>>({});
  // A selection belongs to its filters, so that nothing out of sight is acted on.
  if (stored.identity !== identity) store({ identity });
  const { chosen, outcome } = stored;

  function choose(items: readonly Item[]): void {
    const byId = new Map(items.filter(canChoose).map((item) => [item.id, item]));
    store({ identity, rows, chosen: byId });
  }
  const end = (): void => store({ identity });

  if (chosen && rows && stored.identity === identity && stored.rows !== rows) {
    choose(stillListed([...chosen.values()], stored.rows ?? [], rows, Boolean(loadMore)));
  }
  // Back ends a selection before it leaves the list.
  usePreventRemove(Boolean(chosen ?? outcome), end);

  return {
    chosen: chosen && [...chosen.values()],
    choose,
    choiceOf(item) {
      if (!chosen || !canChoose(item)) return undefined;
      const isChosen = chosen.has(item.id);
      const others = () => [...chosen.values()].filter(({ id }) => id !== item.id);
      return { chosen: isChosen, toggle: () => choose(isChosen ? others() : [...others(), item]) };
    },
    finish(result) {
      const wasRefused = result.rows.length > 0;
      store({ identity, outcome: wasRefused ? result : undefined });
      return wasRefused ? undefined : result.title;
    },
    outcome,
    end,
  };
}

function stillListed<Item extends { id: string }>(
  chosen: readonly Item[],
  before: readonly Item[],
  now: readonly Item[],
  hasFurtherPages: boolean,
): Item[] {
  const listed = new Map(now.map((row) => [row.id, row]));
  // Rows after the last one that stayed may only have been pushed onto a further page.
  const lastStayed = before.findLastIndex(({ id }) => listed.has(id));
  const covered = new Set(before.slice(0, lastStayed + 1 || undefined).map(({ id }) => id));
  return chosen.flatMap(
    (item) => listed.get(item.id) ?? (hasFurtherPages && !covered.has(item.id) ? item : []),
  );
}
