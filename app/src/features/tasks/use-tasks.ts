import { useSession } from '../../data/session.ts';
import { useReplica } from '../../data/use-replica.ts';
import { applyQueuedTaskWrites } from './queued-tasks.ts';

/** The user's tasks with queued changes applied, in no particular order. It works offline. */
export function useTasks() {
  return useReplica(useSession().replicas.tasks, applyQueuedTaskWrites);
}
