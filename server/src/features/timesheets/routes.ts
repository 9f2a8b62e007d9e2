import { signedIn } from '../../http/implement.ts';
import { exportGroupCsv, exportPersonCsv } from './csv-export.ts';
import { getDayDetail } from './day-detail.ts';
import { getTimesheet, listGroupTotals } from './service.ts';

export const timesheets = {
  get: signedIn.timesheets.get.handler(({ context, input }) => getTimesheet(context, input)),
  getDay: signedIn.timesheets.getDay.handler(({ context, input }) =>
    getDayDetail(context, input.userId, input.date),
  ),
  listTeamTotals: signedIn.timesheets.listTeamTotals.handler(({ context, input }) =>
    listGroupTotals(context, input.id, input),
  ),
  listOrganisationTotals: signedIn.timesheets.listOrganisationTotals.handler(({ context, input }) =>
    listGroupTotals(context, null, input),
  ),
  exportPerson: signedIn.timesheets.exportPerson.handler(({ context, input }) =>
    exportPersonCsv(context, input),
  ),
  exportTeam: signedIn.timesheets.exportTeam.handler(({ context, input }) =>
    exportGroupCsv(context, input.id, input),
  ),
  exportOrganisation: signedIn.timesheets.exportOrganisation.handler(({ context, input }) =>
    exportGroupCsv(context, null, input),
  ),
};
