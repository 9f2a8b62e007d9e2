import { pino } from 'pino';
import { createServer } from '../src/create-server.ts';
import { beginScope } from '../src/services.ts';
import { addDevControls } from './controls.ts';
import { printDemoAccounts } from './demo/print-accounts.ts';
import { seedDemo } from './demo/seed-demo.ts';
import { openDevDatabase } from './dev-database.ts';
import { selectDevTranscriber } from './dev-transcriber.ts';
import { exitOnSetupProblem, PORT } from './environment.ts';
import { Inbox } from './inbox.ts';
import { MovableClock } from './movable-clock.ts';
import { devSettings } from './settings.ts';

const speech = selectDevTranscriber(process.env);
const logger = pino({ level: 'warn' });
const database = await openDevDatabase(logger).catch(exitOnSetupProblem);
const clock = new MovableClock();
const inbox = new Inbox(({ channel, to, text }) =>
  console.log(`\n[${channel} to ${to}]\n${text}\n`),
);
const settings = devSettings(process.env.PUBLIC_URL ?? `http://localhost:${PORT}`);

const server = createServer({
  database,
  clock,
  codeSender: inbox,
  transcriber: speech.transcriber,
  logger,
  settings,
});
addDevControls(server, clock, inbox);
const isDemoEnabled = process.env.DEMO !== 'off';
if (isDemoEnabled) await seedDemo(beginScope(server.services));
await server.start({ host: 'localhost', port: PORT });

console.log(`\nTeam Standup Tracker is at ${settings.publicUrl}`);
console.log(`E-mail and SMS appear here and on the /dev page.`);
console.log(speech.description);
if (isDemoEnabled) printDemoAccounts();
