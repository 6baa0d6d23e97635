import { subscribe } from 'node:diagnostics_channel';

const children = [];
subscribe('child_process', ({ process: child }) => children.push(child));

const isRunning = ({ exitCode, signalCode }) => exitCode === null && signalCode === null;

/** Returns the running media process that this process has forked for `mediaPort`, if any. */
export const findMediaProcess = (mediaPort) =>
  children.find(
    (child) => isRunning(child) && String(child.spawnargs.at(-1)) === String(mediaPort)
  );
