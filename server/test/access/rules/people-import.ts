import { randomUUID } from 'node:crypto';
import { type AccessRules, ADMINS } from '../fixture.ts';

const getUpload = () => ({ bytes: Buffer.from(`Name,Email\nAda,${randomUUID()}@example.com`) });

export const rules: AccessRules = {
  'peopleImport.template': { allowed: ADMINS },
  'peopleImport.preview': { allowed: ADMINS, getInput: getUpload },
  'peopleImport.commit': { allowed: ADMINS, getInput: getUpload },
};
