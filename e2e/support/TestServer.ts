import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type {
  Language,
  NewAccountSession,
  Session,
} from '../../apps/mobile/src/api/generatedApi.ts';
import { CLOCK_OFFSET_MS } from './clock.ts';
import { getRepositoryPath } from './paths.ts';
import { sendRequest } from './sendRequest.ts';
import { Traveler } from './Traveler.ts';

/** The real API, in its own process and on a throwaway database. */
export class TestServer {
  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcess,
  ) {}

  static async startProcess(): Promise<TestServer> {
    const preloadPath = getRepositoryPath('e2e/support/shiftServerClock.ts');
    const serverProcess = spawn(
      process.execPath,
      ['--import', 'tsx', '--import', preloadPath, 'dev/testServer.ts'],
      {
        cwd: getRepositoryPath('apps/server'),
        env: { ...process.env, PORT: '0', DATABASE_CLOCK_OFFSET_MS: String(CLOCK_OFFSET_MS) },
        stdio: ['pipe', 'pipe', 'inherit'],
      },
    );
    for await (const url of createInterface(serverProcess.stdout)) {
      return new TestServer(url, serverProcess);
    }
    throw new Error('dev/testServer.ts exited before it printed its URL; see its stderr above');
  }

  async stopProcess(): Promise<void> {
    if (this.serverProcess.kill()) {
      await once(this.serverProcess, 'exit');
    }
  }

  resetDatabase(): Promise<void> {
    return sendRequest('POST', `${this.url}/test/reset`);
  }

  seedDatabase(): Promise<void> {
    return sendRequest('POST', `${this.url}/test/seed`);
  }

  async createTraveler(language: Language = 'en'): Promise<Traveler> {
    const session = await sendRequest<NewAccountSession>('POST', `${this.url}/auth/begin`, {
      body: { language },
    });
    return new Traveler(this.url, session);
  }

  createTravelers(count: number): Promise<Traveler[]> {
    return Promise.all(Array.from({ length: count }, () => this.createTraveler()));
  }

  async recoverTraveler(recoveryCode: string): Promise<Traveler> {
    const session = await sendRequest<Session>('POST', `${this.url}/auth/recover`, {
      body: { recoveryCode },
    });
    return new Traveler(this.url, { ...session, recoveryCode });
  }
}
