import { readdirSync } from 'node:fs';
import plans from '@/api/plans.generated.json';
import { MINI_APPS } from './registry';

it('registers every mini-app directory under its category and id', () => {
  const manifestPaths = readdirSync(__dirname, { recursive: true }).filter(
    name => name.endsWith('/manifest.ts'),
  );
  expect(
    MINI_APPS.map(({ category, id }) => `${category}/${id}/manifest.ts`).sort(),
  ).toEqual(manifestPaths.sort());
});

it('has a plan for every mini-app', () => {
  expect(plans.at(-1).miniAppIds).toEqual(
    expect.arrayContaining(MINI_APPS.map(({ id }) => id)),
  );
});
