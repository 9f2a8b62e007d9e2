import type { Board } from '@standup/contract/board';
import type { DigestChannel } from '@standup/contract/digest';
import type { Update } from '@standup/contract/updates';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Viewer } from '@standup/domain/permissions';
import type { Scope } from '../../services.ts';
import { getBoard } from '../board/service.ts';
import { listFeedUpdates } from '../feed/service.ts';
import { isChannelActive } from './channels.ts';
import { formatChatMessages, formatDigestTitle, formatEmailBody } from './format.ts';
import type { DigestTeam } from './settings-store.ts';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function createLeadViewer({ id, orgId, leadId }: DigestTeam): Viewer {
  return { id: leadId, orgId, role: 'lead', teamId: null, ledTeamIds: [id] };
}

/** A member who wrote no update, and so may see exactly what every teammate may see. */
function createTeammateViewer({ id, orgId }: DigestTeam): Viewer {
  return { id: NIL_UUID, orgId, role: 'member', teamId: id, ledTeamIds: [] };
}

/** `updates` covers members in other time zones, whose working day may have closed already. */
function isWorkingDay({ lead, notPosted }: Board, updates: Update[]): boolean {
  return notPosted.length > 0 || !!lead?.deadline || updates.some(({ timing }) => timing !== null);
}

/** The messages for each active channel. The list is empty when nobody in the team works today. */
export async function buildDigestMessages(scope: Scope, team: DigestTeam, date: CalendarDate) {
  const filter = { teamId: team.id, date, includesCurrent: true };
  const leadScope = { ...scope, actor: createLeadViewer(team) };
  const board = await getBoard(leadScope, team.id);
  const updates = await listFeedUpdates(leadScope, filter);
  if (!isWorkingDay(board, updates)) return [];

  const title = formatDigestTitle(team.name, date);
  const feedUrl = `${scope.settings.publicUrl}/feed?team=${team.id}`;
  const digests: { channel: DigestChannel; messages: string[] }[] = [];
  if (isChannelActive(team, 'email')) {
    const body = formatEmailBody({ title, feedUrl, updates }, board);
    digests.push({ channel: 'email', messages: [body] });
  }
  if (isChannelActive(team, 'chat')) {
    const teammateScope = { ...scope, actor: createTeammateViewer(team) };
    const sharedUpdates = await listFeedUpdates(teammateScope, filter);
    const messages = formatChatMessages({ title, feedUrl, updates: sharedUpdates });
    digests.push({ channel: 'chat', messages });
  }
  return digests;
}
