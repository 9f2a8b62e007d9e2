import type { OpenBlocker } from '@standup/contract/blockers';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useMe } from '../../data/use-me.ts';
import { useParams, useSelection } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useColors } from '../../ui/theme.ts';
import { UnsentLineRow } from '../home/focus-list.tsx';
import { UpdatePanes } from '../updates/update-panes.tsx';
import { BlockerAge, ResolveButton } from './blocker-controls.tsx';
import { useStrings } from './strings.ts';
import { useOpenBlockers } from './use-open-blockers.ts';

function BlockerRow({
  blocker,
  selected,
  onOpen,
}: {
  blocker: OpenBlocker;
  selected: boolean;
  onOpen: (updateId: string) => void;
}) {
  const { accentSoft } = useColors();
  const { text, person, updateId } = blocker;
  return (
    <Column style={selected && { backgroundColor: accentSoft }}>
      <ListRow
        title={text}
        subtitle={person.name}
        leading={<Avatar name={person.name} />}
        selected={selected}
        onPress={updateId ? () => onOpen(updateId) : undefined}
        style={styles.text}
      />
      <Row wrap gap={0} justify="space-between" style={styles.foot}>
        <BlockerAge blocker={blocker} />
        <ResolveButton blocker={blocker} />
      </Row>
    </Column>
  );
}

export function BlockersScreen() {
  const t = useStrings();
  const { ledTeams } = useMe();
  const [{ of = ledTeams[0]?.id ?? 'me' }, setParams] = useParams('Blockers');
  const selection = useSelection('Blockers', 'update');
  const query = useOpenBlockers(of);
  const choices = [
    ...ledTeams.map(({ id, name }) => ({ value: id, label: name })),
    { value: 'me', label: t('mine') },
  ];

  return (
    <UpdatePanes selection={selection} prompt={t('choose')}>
      <Screen
        title={t('title')}
        toolbar={
          ledTeams.length > 0 && (
            <Segmented
              label={t('whose')}
              options={choices}
              value={of}
              onChange={(whose) => setParams({ of: whose, update: undefined })}
            />
          )
        }
        onRefresh={query.refetch}
      >
        <Loaded query={query}>
          {({ remaining, addedTexts }) => {
            const count = remaining.length + addedTexts.length;
            if (count === 0)
              return <EmptyState icon={CircleCheck} tone="success" message={t('none')} />;
            return (
              <Section title={t('open', { count })}>
                <RowGroup>
                  {remaining.map((blocker) => (
                    <BlockerRow
                      key={blocker.id}
                      blocker={blocker}
                      selected={blocker.updateId === selection.selected}
                      onOpen={selection.select}
                    />
                  ))}
                  {addedTexts.map((text) => (
                    <UnsentLineRow key={text} text={text} />
                  ))}
                </RowGroup>
              </Section>
            );
          }}
        </Loaded>
      </Screen>
    </UpdatePanes>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'flex-start', paddingBottom: 4 },
  foot: { paddingLeft: 16, paddingRight: 4, paddingBottom: 4 },
});
