import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { SignInResultDto } from '@/store/api/api.generated';

import { createFakeServices, type FakeServices } from './fakeServices';
import { createSignedInStorageEntries } from './signedInStorage';
import { TestApi, type SessionOptions } from './TestApi';

/** Tuesday 9 February 2027, 12:00 in Madrid. */
export const DEFAULT_NOW = '2027-02-09T11:00:00Z';

/** Everything but Date, so that requests and animations keep running on real timers. */
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

/** The server of the current test file; `setUpServer` sets its URL. */
export const testApi = new TestApi('');

/** Starts a real server for this test file. Each test begins with empty tables at DEFAULT_NOW. */
export function setUpServer(): void {
  let serverProcess: ChildProcessByStdio<null, Readable, null>;

  beforeAll(async () => {
    // Real responses arrive at any time, so React must not expect every update inside act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    serverProcess = spawn(
      process.execPath,
      ['-r', '@swc-node/register', 'test/app-server/main.ts'],
      {
        cwd: 'server',
        env: { ...process.env, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    testApi.url = await readServerUrl(serverProcess.stdout);
    serverProcess.stdout.pipe(process.stderr);
  });

  beforeEach(async () => {
    await testApi.sendRequest('POST', '/test-control/reset');
    await setCurrentTime(DEFAULT_NOW);
  });

  afterAll(async () => {
    jest.useRealTimers();
    serverProcess.kill();
    await once(serverProcess, 'exit');
  });
}

async function readServerUrl(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = /listening on (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The test server exited before it printed its URL');
}

/** Sets the clocks of the phone and the server. Both keep ticking. */
export async function setCurrentTime(instant: string): Promise<void> {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: [...REAL_TIMER_APIS],
  });
  await testApi.sendRequest('PUT', '/test-control/clock', { body: { now: instant } });
}

export function createPhone(): FakeServices {
  return createFakeServices(testApi.url);
}

export type SignedInPhone = FakeServices & { session: SignInResultDto };

/** Creates a phone on which a user has signed in before. */
export async function createSignedInPhone(options?: SessionOptions): Promise<SignedInPhone> {
  const session = await testApi.createSession(options);
  const phone = createPhone();
  phone.tokenStorage.tokens = {
    accessToken: session.accessToken,
    refreshToken: session.refreshToken,
  };
  await AsyncStorage.multiSet(createSignedInStorageEntries(session));
  return { ...phone, session };
}

/** Cold-starts the app. Call `quitApp` first to restart it on the same phone. */
export async function launchApp(phone: FakeServices = createPhone()): Promise<FakeServices> {
  render(<App services={phone} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return phone;
}

export async function setOnline(phone: FakeServices, isOnline: boolean): Promise<void> {
  await act(async () => phone.networkMonitor.setOnline(isOnline));
}
