import { TASK_PRIORITIES, TASK_STATUSES } from '@standup/domain/task';
import { MINUTE } from '@standup/domain/time';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { startSuiteServer } from '../../../../server/test/suite-server.ts';
import { createCopyWriteLog, listSelfConflicts } from '../../../test/note-conflicts.ts';
import { createHistory, SimulatedDevice } from '../../../test/simulated-device.ts';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 30);
const STEP_COUNT = 70;

const ACTION_WEIGHTS = {
  typeWord: 9,
  createNote: 1,
  closeEditor: 3,
  deleteNote: 1,
  createTask: 1,
  editTask: 5,
  deleteTask: 1,
  sendWrites: 7,
  fetchChanges: 4,
  deliverDelayedRequests: 2,
  restartApp: 2,
};

const FAULT_WEIGHTS = {
  none: 8,
  'drop-request': 1,
  'drop-response': 2,
  'delay-request': 2,
  'duplicate-request': 1,
  'captive-portal': 1,
  'server-error': 1,
};

function createWeightedArbitrary(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );
}

const stepArbitrary = fc.noBias(
  fc.record({
    deviceIndex: fc.nat(1),
    action: createWeightedArbitrary(ACTION_WEIGHTS),
    elapsedMs: fc.integer({ min: 1, max: 10 * MINUTE }),
    index: fc.nat(2),
    isUndone: fc.boolean(),
    faults: fc.array(createWeightedArbitrary(FAULT_WEIGHTS), { minLength: 1, maxLength: 5 }),
    fields: fc.oneof(
      fc.record({ status: fc.constantFrom(...TASK_STATUSES) }),
      fc.record({ priority: fc.constantFrom(...TASK_PRIORITIES) }),
      fc.record({ title: fc.nat().map(String), due: fc.constantFrom(null, '2027-03-01') }),
    ),
  }),
);

const server = await startSuiteServer();

await createCopyWriteLog(server.db);

afterEach(() => vi.useRealTimers());

function advanceClocks(elapsedMs) {
  server.clock.stoppedAt += elapsedMs;
  vi.setSystemTime(Date.now() + elapsedMs);
}

async function synchroniseDevices(devices) {
  for (const device of devices) await device.sendAllWrites();
  for (const device of devices) await device.deliverDelayedRequests();
  for (const device of devices) await device.fetchChanges();
}

async function runSimulation(seed) {
  const { member } = await server.createOrganisation({ member: {} });
  const history = createHistory();
  // The devices' clock is years away from the server's, which must not matter.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2020-06-01T00:00:00Z') });
  const devices = [
    await SimulatedDevice.start(server, member, history),
    await SimulatedDevice.start(server, member, history),
  ];
  await devices[0].createNote({ index: 0 });
  await devices[0].createTask();
  await synchroniseDevices(devices);

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })) {
    advanceClocks(step.elapsedMs);
    await devices[step.deviceIndex][step.action](step);
  }
  await synchroniseDevices(devices);
  return { member, devices, history };
}

function sortById(records) {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

async function listServerRecords(collection) {
  const { changes } = await collection.changes({});
  return sortById(changes.flatMap(({ record }) => record ?? []));
}

function expectNoLostWords(notes, { typedWords, deletedWords }) {
  const storedWords = new Set(notes.flatMap(({ body }) => body.split(' ')));
  const lostWords = typedWords.filter((word) => !storedWords.has(word) && !deletedWords.has(word));
  expect(lostWords).toEqual([]);
}

function expectLastTaskEdits(tasks, history) {
  const { taskFields, taskEditors, deletedTaskIds, delayedRequestIds } = history;
  const expectedIds = [...taskFields.keys()].filter((id) => !deletedTaskIds.has(id));
  expect(tasks.map(({ id }) => id).sort()).toEqual(expectedIds.sort());

  for (const task of tasks) {
    // The server cannot know how long a request was delayed, so it may overtake another device's.
    const isOrderUnknown = delayedRequestIds.has(task.id) && taskEditors.get(task.id).size > 1;
    if (!isOrderUnknown) expect(task).toMatchObject(taskFields.get(task.id));
  }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'two devices converge and lose no text with seed %i',
  async (seed) => {
    const { member, devices, history } = await runSimulation(seed);

    const notes = await listServerRecords(member.api.notes);
    const tasks = await listServerRecords(member.api.tasks);
    for (const device of devices) {
      expect(device.session.outbox.snapshot()).toEqual([]);
      expect(sortById(device.listNotes())).toEqual(notes);
      expect(sortById(device.listTasks())).toEqual(tasks);
    }
    expectNoLostWords(notes, history);
    expect(await listSelfConflicts(server.db, member.id, history.noteBranches)).toEqual([]);
    expectLastTaskEdits(tasks, history);
  },
);
