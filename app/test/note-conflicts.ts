import { sql } from 'kysely';

/** Logs each write to a conflicted copy at commit, because later conflicts reuse the copy's row. */
export async function createCopyWriteLog(db) {
  await sql`
    create table copy_writes (
      user_id uuid, copy_id uuid, version integer, branch_id uuid,
      original_id uuid, original_branch_id uuid
    );
    create function log_copy_write() returns trigger language plpgsql as $$ begin
      insert into copy_writes
        select new.user_id, new.id, new.version, new.branch_id, id, branch_id
        from notes where id = new.original_id;
      return null;
    end $$;
    create constraint trigger log_copy_write after insert or update on notes
      initially deferred for each row execute function log_copy_write();
  `.execute(db);
}

/** The conflicts in which the other device had no part. `branches` is `history.noteBranches`. */
export async function listSelfConflicts(db, userId, branches) {
  const writes = await db
    .selectFrom('copy_writes')
    .selectAll()
    .where('user_id', '=', userId)
    .execute();

  function hasHeldOtherDevicesText({ noteId, baseVersion, device }) {
    return writes
      .filter(({ copy_id, version }) => copy_id === noteId && version >= baseVersion)
      .some(({ branch_id }) => branches.get(branch_id).device !== device);
  }

  return writes.filter((write) => {
    const loser = branches.get(write.branch_id);
    const winner = branches.get(write.original_branch_id);
    const isDirectEdit = loser.noteId === write.copy_id;
    if (isDirectEdit || loser.device !== winner.device) return false;
    if (loser.noteId === winner.noteId) return true;

    // While both devices type in a note, their texts take turns in its copy. An edit of the other
    // device's text there can then meet the device's own text from the original note.
    const copyEdit = loser.noteId === write.original_id ? loser : winner;
    return !hasHeldOtherDevicesText(copyEdit);
  });
}
