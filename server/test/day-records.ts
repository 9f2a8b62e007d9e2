/** The stored day record of `user` for `date`, or undefined when there is none. */
export function findDayRecord(server, user, date) {
  return server.db
    .selectFrom('day_records')
    .select(['status', 'hours', 'timing', 'xp'])
    .where('user_id', '=', user.id)
    .where('date', '=', date)
    .executeTakeFirst();
}
