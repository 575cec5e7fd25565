import type { signInRoutes } from '@delivery-ops/domain';
import { beginSignIn, exchangeCode, finishSignIn } from '../../services/sign-in/authorization';
import type { HandlersOf } from './types';

export const signInHandlers: HandlersOf<typeof signInRoutes> = {
  authorize: (context, { query }) => beginSignIn(context, query),
  finishAuthorizing: (context, { query }) => finishSignIn(context, query),
  exchangeCode: (context, { body }) => exchangeCode(context, body),
};
