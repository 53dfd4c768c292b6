import { defineScene } from './define-scene';

defineScene('plans-paywall', {
  path: '/apps/contract-analyzer',
  account: 'free',
});
