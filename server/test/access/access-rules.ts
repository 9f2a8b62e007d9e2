import type { AccessRules } from './fixture.ts';

const rulesByFile = import.meta.glob('./rules/*.ts', { eager: true, import: 'rules' });

export const ACCESS_RULES: AccessRules = Object.assign({}, ...Object.values(rulesByFile));
