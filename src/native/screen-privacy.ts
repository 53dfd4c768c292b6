import type { ScreenPrivacy } from '@/services/device-security';
import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

export const screenPrivacy: ScreenPrivacy = {
  setSecure: isSecure => NativeScreenPrivacy.setSecure(isSecure),
  copySecret: (text, lifetimeMs) =>
    NativeScreenPrivacy.copySecret(text, lifetimeMs),
  getUptimeMs: () => NativeScreenPrivacy.getUptimeMs(),
};
