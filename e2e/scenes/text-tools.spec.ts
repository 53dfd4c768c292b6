import { fillExample, TEXT_TOOL_EXAMPLES } from '../text-tools';
import { defineScene } from './define-scene';

for (const id of Object.keys(TEXT_TOOL_EXAMPLES)) {
  const scene = { path: `/apps/${id}`, account: 'starter' };
  defineScene(`${id}-empty`, scene);
  defineScene(`${id}-filled`, {
    ...scene,
    prepare: page => fillExample(page, id),
  });
}
defineScene('unit-converter', { path: '/apps/unit-converter' });
