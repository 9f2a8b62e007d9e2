// Saves a snapshot of the checked-out version: `npm run db:snapshot`.
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { ADMIN } from '../administration.ts';
import { startTestServer } from '../test-server.ts';
import { PASSWORD } from '../test-user.ts';
import { dumpDatabase, readResponse, SNAPSHOT_DIRECTORY } from './snapshot.ts';

const SNAPSHOT_TIME = '2027-01-12T09:25:00Z';
const RANGE_QUERY = 'from=2027-01-11&to=2027-01-17';

const server = await startTestServer();
const { admin, lead, member, nightWorker, teams } = await server.createOrganisation(
  {
    admin: { ...ADMIN, weekdays: [] },
    lead: { role: 'lead' },
    member: { password: PASSWORD },
    nightWorker: { location: 'Paris', weekdays: [1, 3, 6], start: '22:00', end: '06:00' },
  },
  {
    createdAt: '2027-01-10T12:00:00Z',
    holidays: ['2027-01-15'],
    workingSaturdays: ['2027-01-16'],
    locations: [{ name: 'Paris', timezone: 'Europe/Paris' }],
  },
);

await server.setTime('2027-01-11T09:10:00Z');
const update = await member.postUpdate({
  next: 'Write the report',
  blockers: 'Waiting for access',
});
await lead.api.comments.add({ id: randomUUID(), updateId: update.id, body: 'I will ask today' });
await member.api.notes.save({ id: randomUUID(), body: 'Café rota', baseVersion: null });
await member.api.tasks.create({ id: randomUUID(), title: 'Renew the certificate' });
await member.api.leave.enter({
  userId: member.id,
  from: '2027-01-14',
  to: '2027-01-14',
  kind: 'annual',
});
await server.setTime('2027-01-12T00:30:00Z');
await nightWorker.postUpdate();
await server.setTime(SNAPSHOT_TIME);
await lead.postUpdate();
await admin.api.corrections.correctDay({
  userId: lead.id,
  date: '2027-01-11',
  status: 'present',
  hours: 7.5,
  reason: 'At a client',
});

const requests = [
  [admin, `/api/people/${admin.id}`],
  [admin, `/api/people/${member.id}`],
  [admin, `/api/people/${nightWorker.id}`],
  [admin, '/api/audit'],
  [lead, `/api/teams/${teams.Core}/board`],
  [lead, `/api/teams/${teams.Core}/blockers`],
  [lead, `/api/teams/${teams.Core}/timesheet.csv?${RANGE_QUERY}`],
  [member, '/api/home'],
  [member, `/api/updates/${update.id}`],
  [member, '/api/notifications'],
  [member, '/api/notes/changes'],
  [member, '/api/tasks/changes'],
  [member, '/api/search?q=report'],
];
const responses = [];
for (const [user, path] of requests) {
  responses.push({ userId: user.id, path, body: await readResponse(user, path) });
}

const database = await dumpDatabase(server.db);
const snapshot = {
  time: SNAPSHOT_TIME,
  adminId: admin.id,
  memberEmail: member.email,
  responses,
  database,
};
const fileName = database.migrations.at(-1).replace('.sql', '.json');
await writeFile(new URL(fileName, SNAPSHOT_DIRECTORY), JSON.stringify(snapshot));
await server.stop();
