import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('offline', {
  updateReady: 'A new version is ready',
  reload: 'Reload',
});
