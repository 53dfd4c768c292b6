import { getButton } from '../helpers';
import { defineScene } from './define-scene';

const IDS_WITH_FORM = [
  'sleep-optimizer',
  'calorie-tracker',
  'health-tracker',
  'journal',
  'medical-records',
];

for (const id of [...IDS_WITH_FORM, 'water-tracker', 'meditation-guide']) {
  const scene = { path: `/apps/${id}`, account: 'pro' };
  defineScene(`${id}-empty`, scene);
  defineScene(`${id}-filled`, { ...scene, data: 'sample' });
  if (IDS_WITH_FORM.includes(id)) {
    defineScene(`${id}-form`, {
      ...scene,
      data: 'sample',
      prepare: page => getButton(page, 'Add').click(),
    });
  }
}
defineScene('meditation-guide-session', {
  path: '/apps/meditation-guide',
  account: 'pro',
  prepare: page => getButton(page, /Arrive/).click(),
});
defineScene('pedometer-filled', {
  path: '/apps/pedometer',
  prepare: page => getButton(page, 'Start counting').click(),
});
defineScene('pedometer-denied', {
  path: '/apps/pedometer',
  permissions: 'denied',
});
