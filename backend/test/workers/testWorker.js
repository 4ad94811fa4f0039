import { threadId } from 'node:worker_threads';

export default function runTask(message) {
  if (message.exitCode !== undefined) {
    process.exit(message.exitCode);
  }
  if (message.gate) {
    Atomics.wait(message.gate, 0, 0);
  }
  return threadId;
}
