import {
  judgeReview,
  NOTE_REQUIRED,
  reviewSteps,
  type ReviewDecision,
  type Store,
} from '@delivery-ops/domain';
import { askToConfirm, type Action } from '../actions/action';

const wording: Record<ReviewDecision, Pick<Action, 'label' | 'destructive'> & { effect: string }> =
  {
    approve: { label: 'Approve', effect: 'It can take orders straight away.' },
    reinstate: { label: 'Reinstate', effect: 'It can take new orders again.' },
    requestChanges: { label: 'Request changes', effect: 'Say what the store needs to change.' },
    reject: { label: 'Reject', destructive: true, effect: 'It cannot be submitted again.' },
    suspend: {
      label: 'Suspend',
      destructive: true,
      effect: 'New orders are blocked. Its open orders carry on.',
    },
  };

function reviewAction(decision: ReviewDecision, store: Store): Action {
  const { effect, ...button } = wording[decision];
  const { needsNote, done } = reviewSteps[decision];
  return {
    ...button,
    verdict: judgeReview(decision, store),
    onPress: () =>
      askToConfirm({
        ...button,
        title: `${button.label}${decision === 'requestChanges' ? ' from' : ''} ${store.name}?`,
        message: effect,
        text: needsNote ? { label: 'Note', whenEmpty: NOTE_REQUIRED } : undefined,
        send: async (write, note) => {
          await write('reviewStore', {
            params: { id: store.id },
            body: { decision, note, version: store.version },
          });
          return `${done} ${store.name}`;
        },
      }),
  };
}

/** Edit follows Approve, so that it is the main button while something is missing. */
export function storeActions(store: Store, onEdit: () => void): Action[] {
  return [
    reviewAction('approve', store),
    reviewAction('reinstate', store),
    { label: 'Edit', onPress: onEdit },
    reviewAction('requestChanges', store),
    reviewAction('reject', store),
    reviewAction('suspend', store),
  ];
}
