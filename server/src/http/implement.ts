import { implement } from '@orpc/server';
import { contract } from '@standup/contract';
import type { Scope } from '../services.ts';
import type { ActorScope, Caller } from './context.ts';

/** Implements a route whose access is `public`. */
export const anyone = implement(contract).$context<Scope & { caller: Caller }>();

/** Implements any other route. The door has checked session, role and plan by then. */
export const signedIn = implement(contract).$context<ActorScope & { caller: Caller }>();

/**
 * `signedIn` without output validation, for the busiest routes. Validation would strip unknown keys,
 * so such a route needs a test that its response has none.
 */
export const signedInWithRawOutput = signedIn.$config({ initialOutputValidationIndex: Number.NaN });
