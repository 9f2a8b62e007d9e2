import { TASK_STATUSES, type TaskStatus } from '@standup/domain/task';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';
import { TaskCard, type TaskCardProps } from './task-card.tsx';
import { sortTasks, type TaskGroups } from './task-groups.ts';
import { STATUS_ICONS } from './task-icons.ts';

interface Props extends Omit<TaskCardProps, 'task' | 'isInColumn'> {
  groups: TaskGroups;
  onRefresh: () => Promise<unknown>;
}

export const TaskList = memo(function TaskList({
  groups,
  status,
  isInColumn = false,
  onRefresh,
  ...cardProps
}: Props & { status: TaskStatus; isInColumn?: boolean }) {
  const t = useStrings();
  const tasks = useMemo(() => sortTasks(groups[status]), [groups, status]);
  return (
    <Column grow role="group" aria-label={t(status)}>
      {isInColumn && (
        <Row style={styles.heading}>
          <Icon {...STATUS_ICONS[status]} size={16} />
          <Text preset="label" headingLevel={2}>
            {t(status)}
          </Text>
          <Text preset="label" weight="medium" color="textFaint" tabular>
            {tasks.length}
          </Text>
        </Row>
      )}
      <LongList
        look="plain"
        items={tasks}
        keyExtractor={({ id }) => id}
        renderRow={(task) => <TaskCard task={task} isInColumn={isInColumn} {...cardProps} />}
        ListEmptyComponent={
          <EmptyState icon={STATUS_ICONS[status].glyph} message={t(`${status}Empty`)} />
        }
        onRefresh={onRefresh}
        {...(isInColumn && { contentContainerStyle: styles.columnContent })}
      />
    </Column>
  );
});

export function TaskColumns(props: Props) {
  return (
    <Row grow gap={0} align="stretch" style={styles.columns}>
      {TASK_STATUSES.map((status) => (
        <TaskList key={status} status={status} isInColumn {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: 12 },
  heading: { paddingHorizontal: 12, paddingVertical: 8 },
  columnContent: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 32 },
});
