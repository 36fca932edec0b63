import NativeAppSwitcherOverlay from '../../specs/NativeAppSwitcherOverlay';

export function createAppSwitcherOverlay() {
  return {
    setEnabled: isEnabled => NativeAppSwitcherOverlay.setEnabled(isEnabled),
  };
}
