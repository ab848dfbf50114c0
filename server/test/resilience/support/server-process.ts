import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';
import type { Environment } from '../../../src/config/environment';
import { waitUntil } from './wait-until';

export interface ServerProcess {
  url: string;
  api: supertest.Agent;
  /** Standard output and standard error so far. */
  getOutput: () => string;
  /** Resolves once the process has exited. */
  stop: (signal: NodeJS.Signals) => Promise<void>;
}

/** Runs the built dist/main.js on a test app's database, until the current test finishes. */
export async function startServerProcess({
  DATABASE_URL,
  JWT_SECRET,
  MEDIA_DIRECTORY,
  MAIL_FROM,
  SMTP_URL,
}: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: inject('releaseDirectory'),
    env: {
      DATABASE_URL,
      JWT_SECRET,
      MEDIA_DIRECTORY,
      MAIL_FROM,
      SMTP_URL,
      PUBLIC_URL: 'https://api.example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'trace',
    },
  });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  async function stopProcess(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  const url = await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with status ${child.exitCode}: ${output}`);
    }
    return /listening on (http:[^"]+)"/.exec(output)?.[1];
  });
  return { url, api: supertest(url), getOutput: () => output, stop: stopProcess };
}
