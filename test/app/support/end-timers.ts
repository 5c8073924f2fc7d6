// On a phone, timers end with the app. Here a sync's retry or a socket's closing would outlive its
// test file and keep Jest from exiting.
const started = new Set<NodeJS.Timeout>();
let isOver = false;

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    if (isOver) clearTimeout(timer);
    else started.add(timer);
    return timer;
  };
}

afterAll(() => {
  isOver = true;
  started.forEach((timer) => clearTimeout(timer));
});
