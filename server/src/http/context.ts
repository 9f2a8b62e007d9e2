import type { Viewer } from '@standup/domain/permissions';
import type { Plan } from '@standup/domain/vocabulary';
import type { Scope } from '../services.ts';

export interface Actor extends Viewer {
  sessionId: string;
  plan: Plan;
}

/** A piece of work done for a signed-in person. */
export interface ActorScope extends Scope {
  actor: Actor;
}

/** The other end of a request. */
export interface Caller {
  address(): string;
  userAgent: string;
  /** Null clears the cookie. */
  setSessionCookie(token: string | null): void;
}
