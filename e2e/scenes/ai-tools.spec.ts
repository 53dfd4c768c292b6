import { AI_TOOL_SCRIPTS, generateResult } from '../ai-tools';
import { defineScene } from './define-scene';

for (const id of Object.keys(AI_TOOL_SCRIPTS)) {
  const scene = { path: `/apps/${id}`, account: 'pro' };
  defineScene(`${id}-form`, scene);
  defineScene(`${id}-result`, {
    ...scene,
    prepare: page => generateResult(page, id),
  });
}

defineScene('tax-calculator-filled', {
  path: '/apps/tax-calculator',
  account: 'pro',
  prepare: AI_TOOL_SCRIPTS['tax-calculator'].fillForm,
});
defineScene('text-to-speech-form', {
  path: '/apps/text-to-speech',
  account: 'pro',
});
