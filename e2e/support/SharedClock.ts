import type { APIRequestContext, BrowserContext } from '@playwright/test';

import { API_URL, START_TIME } from './environment';

/** One time for the server and every device. It starts at START_TIME and keeps ticking. */
export class SharedClock {
  private offsetMs = Date.parse(START_TIME) - Date.now();
  private readonly contexts: BrowserContext[] = [];

  constructor(private readonly request: APIRequestContext) {}

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async attachContext(context: BrowserContext): Promise<void> {
    await context.clock.install({ time: this.getTime() });
    this.contexts.push(context);
  }

  async updateServer(): Promise<void> {
    await this.request.post(`${API_URL}/e2e/clock`, {
      form: { now: this.getTime().toISOString() },
      failOnStatusCode: true,
    });
  }

  /** Jumps forward to `instant`. Browser timers that became due fire once. */
  async advanceTo(instant: string): Promise<void> {
    const durationMs = Date.parse(instant) - this.getTime().getTime();
    this.offsetMs += durationMs;
    await this.updateServer();
    await Promise.all(
      this.contexts.map(context => context.clock.fastForward(durationMs)),
    );
  }
}
