/** Unlike a timer, a message is not held back in a background tab. */
const nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });

/** The page gets a turn after each message, since making the next may be long work. */
async function send(worker: Worker, messages: Iterable<unknown>) {
  for (const message of messages) {
    worker.postMessage(message);
    await nextTask();
  }
}

/** Sends a worker its messages and waits for its one answer. It is then ended, which gives its memory back. */
export function answerFrom<T>(worker: Worker, messages: Iterable<unknown>): Promise<T> {
  return new Promise<T>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<T>) => resolve(data);
    worker.onerror = (event) => {
      event.preventDefault();
      // As `fetch` does, a failed download rejects with a TypeError.
      reject(event.message ? new Error(event.message) : new TypeError('The worker could not be fetched.'));
    };
    send(worker, messages).catch(reject);
  }).finally(() => worker.terminate());
}
