import type { Task } from '@standup/contract/tasks';
import { TASK_STATUSES, type TaskFields } from '@standup/domain/task';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { getSyncQuery } from '../../data/use-replica.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useParams } from '../../navigation/hooks.ts';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { useLayout } from '../../ui/use-layout.ts';
import { FailedWrites } from '../home/failed-writes.tsx';
import { useToday } from '../home/use-today.ts';
import { AddTaskForm } from './add-task-form.tsx';
import { useStrings } from './strings.ts';
import { groupTasksByStatus } from './task-groups.ts';
import { TaskColumns, TaskList } from './task-list.tsx';
import { TaskSheet } from './task-sheet.tsx';
import { useTaskActions } from './use-task-actions.ts';
import { useTasks } from './use-tasks.ts';

const COLUMNS_MIN_WIDTH = 760;
const COLUMNS_MAX_WIDTH = 1400;

export function TasksScreen() {
  const t = useStrings();
  const { width } = useWindowDimensions();
  const hasColumns = useLayout().twoPanes && width >= COLUMNS_MIN_WIDTH;
  const [params, setParams] = useParams('Tasks');
  const selectedStatus = TASK_STATUSES.find((status) => status === params.status) ?? 'todo';
  const [menuTask, setMenuTask] = useState<Task | null>(null);

  useScreenQuery({ ...getSyncQuery(useSession().replicas.tasks), ...POLLED });
  const tasks = useTasks();
  const home = useToday();
  const today = home.data?.localDate;
  const groups = useMemo(() => tasks.data && groupTasksByStatus(tasks.data), [tasks.data]);
  const actions = useTaskActions(groups);
  const query = today
    ? { ...tasks, data: groups && { groups, today } }
    : { ...home, data: undefined };

  async function addTask(fields: TaskFields) {
    await actions.queueCreation(fields);
    if (selectedStatus !== fields.status) setParams({ status: fields.status });
  }

  const toolbar = (
    <>
      {today && <AddTaskForm today={today} onAdd={addTask} />}
      {!hasColumns && (
        <Segmented
          label={t('status')}
          options={TASK_STATUSES.map((value) => ({
            value,
            label: t(value),
            count: groups?.[value].length,
          }))}
          value={selectedStatus}
          onChange={(status) => setParams({ status })}
        />
      )}
      <FailedWrites under="tasks." maxCount={1} />
    </>
  );
  const handlers = { onMove: actions.moveTask, onOpenMenu: setMenuTask, onRefresh: tasks.refetch };

  return (
    <Screen
      title={t('title')}
      toolbar={toolbar}
      scroll={false}
      maxWidth={hasColumns ? COLUMNS_MAX_WIDTH : undefined}
    >
      <Loaded query={query} inset>
        {(data) =>
          hasColumns ? (
            <TaskColumns {...data} {...handlers} />
          ) : (
            <TaskList key={selectedStatus} status={selectedStatus} {...data} {...handlers} />
          )
        }
      </Loaded>
      {menuTask && today && (
        <TaskSheet
          task={menuTask}
          today={today}
          actions={actions}
          onClose={() => setMenuTask(null)}
        />
      )}
    </Screen>
  );
}
