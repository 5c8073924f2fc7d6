// Browsers refuse to vibrate before the first tap, and Safari cannot at all.
function vibrate(pattern: VibratePattern) {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}

export const haptics = {
  select: () => vibrate(6),
  success: () => vibrate([20, 60, 20]),
  failure: () => vibrate([50, 40, 50]),
};
