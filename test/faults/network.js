// Stands between the phones and a server. Each request, answer and page waits as a message until
// the schedule delivers it, so they overtake each other and outlive the phone that sent them.

import { serverError } from './memoryServer';

export function createNetwork() {
  let waiting = [];

  // `line` is { online, sessionExpired, losesNextAck }, and changes as the schedule runs.
  function through(cloud, line) {
    const post = (deliver, stream) => waiting.push({ line, deliver, stream });
    const ask = (method, args) =>
      line.sessionExpired
        ? Promise.reject(serverError('permission-denied'))
        : cloud[method](...args);

    const request =
      (method) =>
      (...args) =>
        new Promise((resolve, reject) => {
          // Offline, the SDK fails a read and holds a write.
          if (!line.online && method !== 'send') throw serverError('unavailable');
          post(async () => {
            const [{ value, reason }] = await Promise.allSettled([ask(method, args)]);
            const isLost = method === 'send' && line.losesNextAck;
            if (isLost) line.losesNextAck = false;
            const error = isLost ? serverError('unavailable') : reason;
            post(() => (error ? reject(error) : resolve(value)));
          });
        });

    function listen(start, onPage, onError) {
      const stream = {};
      const pass = (page) =>
        line.sessionExpired ? onError(serverError('permission-denied')) : onPage(page);
      const stop = start((page) => post(() => pass(page), stream), onError);
      return () => {
        stop();
        waiting = waiting.filter((message) => message.stream !== stream);
      };
    }

    return {
      ...Object.fromEntries(Object.keys(cloud).map((method) => [method, request(method)])),
      watch: (collection, cursor, ...to) =>
        listen(cloud.watch.bind(null, collection, cursor), ...to),
      watchProfile: (...to) => listen(cloud.watchProfile, ...to),
      reconnect: cloud.reconnect,
    };
  }

  // Pages of one listener keep their order. Resolves to false when nothing can be delivered.
  async function deliver(pick) {
    const isFirst = ({ stream }, n) =>
      !stream || waiting.findIndex((m) => m.stream === stream) === n;
    const ready = waiting.filter((message, n) => message.line.online && isFirst(message, n));
    const next = ready[pick % ready.length];
    if (!next) return false;
    waiting = waiting.filter((message) => message !== next);
    await next.deliver();
    return true;
  }

  return { through, deliver };
}
