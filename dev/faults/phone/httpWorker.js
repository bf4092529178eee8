const { workerData } = require('node:worker_threads');

const { port, responseFlag } = workerData;

async function sendRequest({ url, ...options }) {
  const response = await fetch(url, options);
  return { status: response.status, body: await response.text() };
}

port.on('message', async (request) => {
  port.postMessage(await sendRequest(request).catch((error) => ({ error: String(error.cause) })));
  Atomics.store(responseFlag, 0, 1);
  Atomics.notify(responseFlag, 0);
});
