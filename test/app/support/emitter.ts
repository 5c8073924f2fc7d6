import { EventEmitter } from 'node:events';

/** The events of an Expo module, which a test sends through `events`. */
export class Emitter {
  events = new EventEmitter();
  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }
}
