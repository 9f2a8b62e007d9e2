import type { TestServer } from './test-server.ts';

/** Creates an organisation with upload functions. In a CSV, `@domain` is its unique e-mail domain. */
export async function createImportFixture(server: TestServer, options = {}) {
  const organisation = await server.createOrganisation(
    { admin: { role: 'admin', employeeId: 'E1' }, lead: { role: 'lead' } },
    options,
  );
  const emailDomain = organisation.admin.email.split('@')[1];

  async function uploadCsv(path: string, lines: string[], parameters = {}) {
    const response = await organisation.admin.fetch(`${path}?${new URLSearchParams(parameters)}`, {
      method: 'POST',
      body: lines.join('\n').replaceAll('@domain', `@${emailDomain}`),
    });
    return response.json();
  }

  return {
    ...organisation,
    emailDomain,
    previewCsv: (lines, parameters?) => uploadCsv('/api/people-import/preview', lines, parameters),
    importCsv: (lines, parameters?) => uploadCsv('/api/people-import', lines, parameters),
  };
}
