import { useRef, useState } from 'react';
import { failureOf, type CallFailure } from '../../api/failure';
import { createWriter, type SendAction } from '../../api/writes';
import { toast } from '../../components/Toasts';

const MOVED_ON = 'That went through earlier, and it has changed since';

interface Sender {
  /** Toasts what the task resolves to. Ignores a second call while the first is on its way. */
  send: (task: (write: SendAction) => Promise<string | undefined>) => void;
  busy: boolean;
  /** The last attempt's failure, to show beside what was typed. */
  failure?: CallFailure;
}

export function useSend(onFailure?: (failure: CallFailure) => void): Sender {
  const [state, setState] = useState<Omit<Sender, 'send'>>({ busy: false });
  // Two taps can land before a redraw disables the button.
  const sending = useRef(false);

  const send: Sender['send'] = (task) => {
    if (sending.current) return;
    sending.current = true;
    setState({ busy: true });
    let hasMovedOn = false;
    task(createWriter(() => (hasMovedOn = true)))
      .then((report) => {
        if (report) toast.success(hasMovedOn ? MOVED_ON : report);
        setState({ busy: false });
      })
      .catch((error: unknown) => {
        const failure = failureOf(error);
        setState({ busy: false, failure });
        onFailure?.(failure);
      })
      .finally(() => (sending.current = false));
  };
  return { send, ...state };
}

/** For an action with no dialog or form to show its failure in. */
export function useToastedSend(): Sender {
  return useSend(({ message }) => toast.error(message));
}
