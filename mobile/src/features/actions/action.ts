import type { Verdict } from '@delivery-ops/domain';
import type { ReactNode } from 'react';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import type { SendAction } from '../../api/writes';
import type { Choice } from '../../components/FilterPills';
import type { Glyph } from '../../components/Icon';
import { navigationRef } from '../../services/navigation';

export interface Confirmation {
  title: string;
  /** Typed words stay with the screen's record. This names the part of it, where there are several. */
  about?: string;
  message?: string;
  /** Shown under the message: a list of what is affected, say. */
  body?: ReactNode;
  /** Names the action on the confirming button. */
  label: string;
  destructive?: boolean;
  /** Asks for words, such as a reason. With `whenEmpty` they are required. */
  text?: {
    label: string;
    placeholder?: string;
    whenEmpty?: string;
    /** Makes the field one for a figure, which `send` gets as this reads it. */
    figure?: ZodType<string, string>;
  };
  /** Asks for one of a few answers. */
  choice?: { label: string; options: readonly Choice<string>[]; whenEmpty: string };
  /** Sends the action and resolves to the toast that reports it. */
  send: (write: SendAction, text: string, choice?: string) => Promise<string | undefined>;
}

/** A button on a record: either it asks for confirmation, or it leads somewhere. */
export interface Action {
  label: string;
  icon?: Glyph;
  destructive?: boolean;
  /** Hides the button, or disables it with the reason, as the domain's rule says. */
  verdict?: Verdict;
  /** Keeps it behind the bar's More button. */
  isRare?: boolean;
  /** For an action that needs no confirmation, while it is on its way. */
  busy?: boolean;
  onPress: () => void;
}

export const useConfirmation = create<{ asked?: Confirmation }>(() => ({}));

/** Opens the one confirmation dialog. What it sends is fixed now, as the person saw the record. */
export function askToConfirm(asked: Confirmation): void {
  const about = JSON.stringify([navigationRef.getCurrentRoute()?.params, asked.about]);
  useConfirmation.setState({ asked: { ...asked, about } });
}
