const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const child = fork(require.resolve('./serve.ts'), { execArgv: ['--import', 'tsx'] });
  const failed = once(child, 'exit').then(() => [null]);
  const [served] = await Promise.race([once(child, 'message'), failed]);
  if (!served) throw new Error('The test server did not start');
  process.env.TEST_SERVER = JSON.stringify(served);
  globalThis.testServer = child;
};
