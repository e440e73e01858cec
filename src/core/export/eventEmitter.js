/** The part of Node's EventEmitter that jszip and pngjs use on a stream: one listener per event. */
export function createEventEmitter() {
  const listeners = {};
  const emitter = {
    on(eventName, listener) {
      listeners[eventName] = listener;
      return emitter;
    },
    emit: (eventName, value) => listeners[eventName](value),
  };
  return emitter;
}
