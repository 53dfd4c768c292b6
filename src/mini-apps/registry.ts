/** Every mini-app, one line each. Home sorts them by name. */
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const MINI_APPS: MiniAppManifest[] = [
  require('./ai/caption-generator/manifest').manifest,
  require('./ai/contract-analyzer/manifest').manifest,
  require('./ai/cover-letter-writer/manifest').manifest,
  require('./ai/email-composer/manifest').manifest,
  require('./ai/image-generator/manifest').manifest,
  require('./ai/investment-advisor/manifest').manifest,
  require('./ai/resume-builder/manifest').manifest,
  require('./ai/speech-to-text/manifest').manifest,
  require('./ai/summarizer/manifest').manifest,
  require('./ai/tax-calculator/manifest').manifest,
  require('./ai/text-to-speech/manifest').manifest,
  require('./ai/translator/manifest').manifest,
  require('./creative/background-remover/manifest').manifest,
  require('./creative/logo-maker/manifest').manifest,
  require('./creative/music-composer/manifest').manifest,
  require('./creative/presentation-maker/manifest').manifest,
  require('./creative/video-script-writer/manifest').manifest,
  require('./developer/json-formatter/manifest').manifest,
  require('./finance/expense-tracker/manifest').manifest,
  require('./fitness/workout-planner/manifest').manifest,
  require('./travel/travel-planner/manifest').manifest,
];
