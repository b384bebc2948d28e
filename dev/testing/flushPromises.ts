import {nextTick} from 'node:process';

/** Resolves once every pending promise callback has run. It does not turn the event loop. */
export async function flushPromises(): Promise<void> {
  // From a promise callback, Node drains the microtask queue before it runs the next tick.
  await Promise.resolve();
  await new Promise(resolve => nextTick(resolve));
}
