import { act } from 'react';

const { setTimeout: startTimer } = globalThis;
const started = [];

// Replies, toasts and frames come on timers, and not only while a test waits for one.
globalThis.setTimeout = (callback, delay, ...values) => {
  const run = () => void callback(...values);
  const timer = startTimer(() => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(run) : run()), delay);
  started.push(timer);
  return timer;
};

// React Native's environment would let them go off during the next test file.
afterAll(() => {
  jest.useRealTimers();
  started.forEach(clearTimeout);
});
