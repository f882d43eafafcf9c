const { setImmediate: microtasks } = require('node:timers/promises');

// Long frames keep a minute cheap.
const FRAME_MS = 100;

/** Timers and frames, on a clock that moves only in `pass`. */
const createEventLoop = startEpochMs => {
  const tasks = new Map();
  let nowMs = 0;
  let lastId = 0;

  const add = (run, ms = 0, repeats = false) => {
    tasks.set(++lastId, { run, ms, repeats, atMs: nowMs + ms });
    return lastId;
  };
  const cancel = id => tasks.delete(id);

  // A Map's iterator also reaches the tasks that are added on the way.
  const runDueTasks = async () => {
    await microtasks();
    for (const [id, task] of tasks) {
      if (task.atMs <= nowMs) {
        task.atMs += task.ms;
        if (!task.repeats) {
          cancel(id);
        }
        task.run();
        await microtasks();
      }
    }
  };

  const timer =
    repeats =>
    (run, ms, ...args) =>
      add(() => run(...args), ms, repeats);

  return {
    now: () => nowMs,
    epochMs: () => startEpochMs + nowMs,
    post: add,
    timers: {
      setTimeout: timer(false),
      setInterval: timer(true),
      requestAnimationFrame: run => add(() => run(nowMs), FRAME_MS),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
    },
    pass: async seconds => {
      const endMs = nowMs + seconds * 1000;
      await runDueTasks();
      while (nowMs < endMs) {
        nowMs += FRAME_MS;
        await runDueTasks();
      }
    },
  };
};

module.exports = { createEventLoop };
