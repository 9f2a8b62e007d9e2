import type { Db } from '../../db/database.ts';

/** Locks the row until the transaction ends. */
export function lockSecret(db: Db, userId: string) {
  return db
    .selectFrom('two_step_secrets')
    .select([
      'user_id as userId',
      'encrypted_secret as encryptedSecret',
      'enabled',
      'last_used_step as lastUsedStep',
      'recovery_code_hashes as recoveryCodeHashes',
    ])
    .where('user_id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}
export type StoredSecret = NonNullable<Awaited<ReturnType<typeof lockSecret>>>;

/** Returns false, and changes nothing, if two-step is already enabled. */
export async function savePendingSecret(
  db: Db,
  userId: string,
  encryptedSecret: string,
): Promise<boolean> {
  const row = await db
    .insertInto('two_step_secrets')
    .values({ user_id: userId, encrypted_secret: encryptedSecret })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet({ encrypted_secret: encryptedSecret })
        .where('two_step_secrets.enabled', '=', false),
    )
    .returning('user_id')
    .executeTakeFirst();
  return row !== undefined;
}

const updateSecret = (db: Db, userId: string) =>
  db.updateTable('two_step_secrets').where('user_id', '=', userId);

export async function enableSecret(db: Db, userId: string): Promise<void> {
  await updateSecret(db, userId).set({ enabled: true }).execute();
}

export async function saveLastUsedStep(db: Db, userId: string, step: number): Promise<void> {
  await updateSecret(db, userId).set({ last_used_step: step }).execute();
}

export async function saveRecoveryCodeHashes(
  db: Db,
  userId: string,
  hashes: string[],
): Promise<void> {
  await updateSecret(db, userId).set({ recovery_code_hashes: hashes }).execute();
}

export async function deleteSecret(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('two_step_secrets').where('user_id', '=', userId).execute();
}
