-- For the days that a new holiday excuses. Without it, adding one reads a record of every user.
create index day_records_excusable on day_records (date) where status in ('absent', 'leave', 'pending');
