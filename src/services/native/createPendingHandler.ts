type Handler<Args extends unknown[]> = (...args: Args) => Promise<void>;

/**
 * With the app closed, an event arrives before the store has loaded and set
 * its handler. `callHandler` waits for `setHandler`, and settles with the handler.
 */
export function createPendingHandler<Args extends unknown[]>() {
  let resolveHandler: (handler: Handler<Args>) => void;
  const handlerPromise = new Promise<Handler<Args>>(resolve => {
    resolveHandler = resolve;
  });

  return {
    setHandler: (handler: Handler<Args>) => resolveHandler(handler),
    async callHandler(...args: Args) {
      const handler = await handlerPromise;
      await handler(...args);
    },
  };
}
