import { sql, type SqlBool } from 'kysely';

/** A condition that `column`, which holds `fold_text` output, contains every word of `search`. */
export function containsWords(column: string, search: string) {
  const conditions = search.split(/\s+/).map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${sql.ref(column)} like fold_text(${pattern})`;
  });
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}
