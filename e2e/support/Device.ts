import { randomUUID } from 'node:crypto';

import type { Locator, Page, WebSocketRoute } from '@playwright/test';

import type { SessionState } from '../../apps/mobile/src/services/session.service';
import type { Settings } from '../../apps/mobile/src/services/settings.service';
import type { Schemas } from '../../apps/mobile/src/types/api.types';
import type { Account } from './Account';
import { API_PORT, API_URL, GRAZ } from './environment';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const AREA_CACHE_KEY = 'cache:area';
const OFFLINE_KEY = 'e2e:isOffline';

const ONBOARDED_SETTINGS: Settings = {
  homeTown: GRAZ,
  locationMode: 'homeTown',
  radiusKm: 10,
  themePreference: 'system',
  alertsOn: false,
  alertsFavouritesOnly: false,
  quietFrom: null,
  quietTo: null,
  hiddenTrucks: [],
};

interface LaunchOptions {
  /** Starts signed in. */
  account?: Account;
  /** Changes to the settings of a user whose home town is Graz. */
  settings?: Partial<Settings>;
}

async function buildSessionItems(account: Account) {
  const { id, email, termsAcceptedAt } = await account.send<Schemas['Profile']>(
    'GET',
    '/profile',
  );
  const state: SessionState = {
    account: { id, email, termsAcceptedAt },
    endReason: null,
    pushToken: randomUUID(),
  };
  return {
    'device:session': JSON.stringify({ state, version: 1 }),
    tokens: JSON.stringify(account.tokens),
  };
}

/** One phone: the preview in a browser context of its own. */
export class Device {
  private isOffline = false;
  private readonly sockets = new Set<WebSocketRoute>();

  private constructor(readonly page: Page) {}

  static async create(page: Page): Promise<Device> {
    const device = new Device(page);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    // Chromium's offline mode would also block the bundle, which is local on a phone.
    await page.addInitScript(
      `Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem('${OFFLINE_KEY}') !== 'true' })`,
    );
    await page.routeWebSocket(`ws://localhost:${API_PORT}/**`, socket =>
      device.connectSocket(socket),
    );
    return device;
  }

  /** What a phone would show outside the app: notifications and URLs handed to other apps. */
  get banners(): Locator {
    return this.page
      .getByRole('region', { name: 'System banners' })
      .getByRole('button');
  }

  async launchFreshInstall(): Promise<void> {
    await this.page.goto('/');
  }

  /** Starts the app past onboarding. */
  async launch({ account, settings }: LaunchOptions = {}): Promise<void> {
    await this.writeStorage({
      'device:settings': JSON.stringify({
        state: { ...ONBOARDED_SETTINGS, ...settings },
        version: 1,
      }),
      ...(account && (await buildSessionItems(account))),
    });
    await this.relaunch();
  }

  /** Restarts the app and keeps what it stored. */
  async relaunch(): Promise<void> {
    await this.page.goto('/');
  }

  /** Sets localStorage items while the app is not running. */
  async writeStorage(items: Record<string, string>): Promise<void> {
    await this.page.goto('/preview.css');
    await this.page.evaluate(
      entries =>
        entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      Object.entries(items),
    );
  }

  /** Today's trucks show before the first sync is stored, so a visible truck does not imply a cache. */
  async waitForCache(): Promise<void> {
    await this.page.waitForFunction(
      key => localStorage.getItem(key)?.includes('cursor'),
      AREA_CACHE_KEY,
    );
  }

  async goOffline(): Promise<void> {
    await this.page.route(`${API_URL}/**`, route =>
      route.abort('internetdisconnected'),
    );
    await this.reportNetworkStatus({ isOffline: true });
    await Promise.all([...this.sockets].map(socket => socket.close()));
    this.sockets.clear();
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${API_URL}/**`);
    await this.reportNetworkStatus({ isOffline: false });
  }

  private async reportNetworkStatus({ isOffline }: { isOffline: boolean }) {
    this.isOffline = isOffline;
    await this.page.evaluate(
      ({ key, isOffline }) => {
        localStorage.setItem(key, String(isOffline));
        window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
      },
      { key: OFFLINE_KEY, isOffline },
    );
  }

  private async connectSocket(socket: WebSocketRoute): Promise<void> {
    if (this.isOffline) {
      await socket.close();
    } else {
      this.sockets.add(socket).add(socket.connectToServer());
    }
  }
}
