import type {
  ContractRouterClient,
  InferContractRouterInputs,
  InferContractRouterOutputs,
} from '@orpc/contract';
import { blockers } from './blockers.ts';
import { board } from './board.ts';
import { comments } from './comments.ts';
import { focus } from './focus.ts';
import { home } from './home.ts';
import { me } from './me.ts';
import { notifications } from './notifications.ts';
import { sessions } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { updates } from './updates.ts';

export const contract = {
  blockers,
  board,
  comments,
  focus,
  home,
  me,
  notifications,
  sessions,
  signIn,
  updates,
};

export type Contract = typeof contract;
export type Api = ContractRouterClient<Contract>;
export type Inputs = InferContractRouterInputs<Contract>;
export type Outputs = InferContractRouterOutputs<Contract>;
