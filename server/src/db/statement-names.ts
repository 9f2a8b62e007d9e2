/** The name under which each compiled-once statement is prepared, by its SQL. */
export const statementNames = new Map<string, string>();
