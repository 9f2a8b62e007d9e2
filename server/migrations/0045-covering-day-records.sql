-- Rows arrive in date order, so each day of a user is on a heap page of its own. With every column
-- in the primary key's index, a year of one user's days takes about 20 page reads instead of 365.
-- A column that is added later and read by timesheets needs to be included too.
alter table day_records
  drop constraint day_records_pkey,
  add primary key (user_id, date) include (
    team_id, location_id, kind, holiday_name, zone, shift_start, shift_end, deadline,
    deadline_after_morning_off, closed_at, status, hours, timing, xp, streak_effect, posted_at,
    received_at, device_time_in_doubt
  );
