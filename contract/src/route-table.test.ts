import { isContractProcedure } from '@orpc/contract';
import { expect, test } from 'vitest';
import { contract } from './contract.ts';
import routeTable from './route-table.json' with { type: 'json' };

function listRoutes(router, name = '') {
  if (!isContractProcedure(router))
    return Object.entries(router).flatMap(([key, child]) => listRoutes(child, `${name}.${key}`));
  const { summary, ...route } = router['~orpc'].route;
  return [{ name, ...route }];
}

test('the route table matches the contract: `npm run api:routes` regenerates it', () => {
  expect(listRoutes(routeTable)).toEqual(listRoutes(contract));
});
