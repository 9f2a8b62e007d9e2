import { signedIn } from '../../http/implement.ts';
import { searchUpdates } from './service.ts';
import { findReadableAuthors } from './store.ts';

export const search = {
  updates: signedIn.search.updates.handler(({ context, input }) => searchUpdates(context, input)),

  authors: signedIn.search.authors.handler(async ({ context: { db, actor } }) => ({
    items: await findReadableAuthors(db, actor),
  })),
};
