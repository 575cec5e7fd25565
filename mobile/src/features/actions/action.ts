import type { Verdict } from '@delivery-ops/domain';
import type { ReactNode } from 'react';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import type { Write } from '../../api/writes';
import type { Glyph } from '../../components/Icon';

export interface Confirmation {
  title: string;
  /** The record's id, where the title does not name it, so that typed words stay with the record. */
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
  /** Does the deed and resolves to the toast that reports it. */
  send: (write: Write, text: string) => Promise<string | undefined>;
}

/** A button on a record: either it asks for confirmation, or it leads somewhere. */
export interface Action {
  label: string;
  icon?: Glyph;
  destructive?: boolean;
  /** Hides the button, or disables it with the reason, as the domain's rule says. */
  verdict?: Verdict;
  /** For an action that needs no confirmation, while it is on its way. */
  busy?: boolean;
  onPress: () => void;
}

export const useConfirmation = create<{ asked?: Confirmation }>(() => ({}));

/** Opens the one confirmation dialog. What it sends is fixed now, as the person saw the record. */
export function askToConfirm(asked: Confirmation): void {
  useConfirmation.setState({ asked });
}
