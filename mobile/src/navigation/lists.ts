import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { ScreenName, ScreenParams } from '../types/screens';

/** What fills the room beside a list until something is opened: a hint, or another screen. */
export type Companion = { hint: string } | { screen: ScreenName };

/** The screens that, in a wide window, stay in sight beside what they open. */
export const lists: Partial<Record<ScreenName, Companion>> = {
  Alerts: { hint: 'Choose an alert' },
  Orders: { hint: 'Choose an order' },
  Dispatch: { screen: 'RidersMap' },
  Riders: { screen: 'RidersMap' },
  Stores: { hint: 'Choose a store' },
  Finance: { screen: 'Billers' },
  BillPayments: { hint: 'Choose a bill' },
  PaymentCases: { hint: 'Choose a case' },
  Statements: { hint: 'Choose a file' },
  Withdrawals: { hint: 'Choose a withdrawal' },
  More: { hint: 'Choose from the menu' },
  Staff: { hint: 'Choose a colleague' },
  AuditEntries: { hint: 'Choose an entry' },
};

/** The screens that have a use for a wide window's whole width. */
export const overviews: ScreenName[] = ['Dashboard', 'Analytics'];

type StackState = StackNavigationState<ScreenParams>;

/** A list that opens a record, or goes back, first closes whatever it had open beside it. */
export function closeBesideList<Action extends NavigationAction>(
  stack: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const leaves = ['NAVIGATE', 'PUSH', 'GO_BACK'].includes(action.type);
      const index = state.routes.findIndex(({ key, name }) => key === action.source && lists[name]);
      const from =
        leaves && index >= 0
          ? { ...state, index, routes: state.routes.slice(0, index + 1) }
          : state;
      return stack.getStateForAction(from, action, options);
    },
  };
}
