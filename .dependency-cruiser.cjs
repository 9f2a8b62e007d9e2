const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('domain-is-pure', { path: '^domain/' }, { pathNot: '^domain/|/temporal-polyfill/' }),
    forbid('contract-knows-no-side', { path: '^contract/' }, { path: '^(app|server)/' }),
    forbid('app-never-uses-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-never-uses-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'zones-stay-on-the-server',
      { path: '^app/index' },
      { path: '^domain/src/zone', reachable: true },
    ),
    forbid(
      'core-is-handed-its-parts',
      { path: '^server/src/' },
      { path: '^server/(production|dev|test)/' },
    ),
    forbid(
      'release-has-no-stand-ins',
      { path: '^server/production/' },
      { path: '^server/(dev|test)/' },
    ),
    forbid(
      'stores-come-last',
      { path: 'store\\.ts$' },
      { path: '^server/.*(service|routes)\\.ts$' },
    ),
    forbid(
      'only-the-router-uses-routes',
      { pathNot: 'http/router\\.ts$' },
      { path: '^server/src/features/.*routes\\.ts$' },
    ),
    forbid(
      'other-features-go-through-the-service',
      { path: '^server/src/features/([^/]+)/', pathNot: 'store\\.ts$' },
      { path: '^server/src/features/.*store\\.ts$', pathNot: '^server/src/features/$1/' },
    ),
    forbid('shell-comes-first', { path: '^app/src/(?!shell/)' }, { path: '^app/src/shell/' }),
    forbid(
      'lower-layers-know-no-feature',
      { path: '^app/src/(ui|data|device|navigation)/' },
      { path: '^app/src/features/' },
    ),
    forbid('ui-knows-no-data', { path: '^app/src/ui/' }, { path: '^(app/src/data|contract)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^(server|app)/test/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
