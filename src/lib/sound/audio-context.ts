/** A Web Audio context that starts at the first touch, if the browser holds it until then. */
export function createAudioContext(): AudioContext {
  const context = new AudioContext();
  document.addEventListener(
    'pointerup',
    () => {
      if (context.state === 'suspended') void context.resume();
    },
    { once: true, capture: true },
  );
  return context;
}
