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

/** Tells when a call or another app takes the sound, until the result is called. */
export function watchInterruption(context: AudioContext, onInterrupted: () => void): () => void {
  const check = () => context.state === 'running' || onInterrupted();
  context.addEventListener('statechange', check);
  return () => context.removeEventListener('statechange', check);
}
