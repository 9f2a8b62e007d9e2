import { signedIn } from '../../http/implement.ts';
import { previewImport } from './preview-service.ts';
import { createTemplate, importPeople } from './service.ts';

export const peopleImport = {
  template: signedIn.peopleImport.template.handler(createTemplate),
  preview: signedIn.peopleImport.preview.handler(({ context, input }) =>
    previewImport(context, input),
  ),
  commit: signedIn.peopleImport.commit.handler(({ context, input }) =>
    importPeople(context, input),
  ),
};
