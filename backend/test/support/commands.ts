import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { setTimeout as sleep } from 'node:timers/promises';

const RUN_SCRIPT_PATH = fileURLToPath(new URL('../../run.js', import.meta.url));

/** Runs a command of backend/src/cli as its npm script does, with `variables` as its only settings. */
export function spawnCommand(name: string, args: string[], variables: Record<string, string>) {
  const child = spawn(process.execPath, [RUN_SCRIPT_PATH, name, ...args], { env: variables });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return {
    child,
    output,
    completion,
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return completion;
    },
  };
}

/** Starts the production server, and resolves once it is listening. */
export async function spawnBackend(variables: Record<string, string>) {
  const command = spawnCommand('serve', [], variables);
  while (command.child.exitCode === null) {
    const url = command.output.stdout.match(/"url":"(.+?)"/)?.[1];
    if (url) {
      return { ...command, url };
    }
    await sleep(20);
  }
  throw new Error(`The backend exited: ${(await command.completion).stderr}`);
}
