import { pick } from 'es-toolkit/object';
import { isEqual, isPlainObject } from 'es-toolkit/predicate';
import type { i18n } from 'i18next';

import { buildAlertContent } from '../domain/alertContent';
import {
  replacePendingAlerts,
  settlePlan,
  type Alert,
  type AlertPlan,
} from '../domain/alertPlan';
import type { Formatter } from '../domain/formatter';
import type { Schemas } from '../types/api.types';
import type { Dependencies } from '../types/dependencies.types';
import type { Unsubscribe } from '../types/device.types';
import type { ApiClient } from './api/client';
import { ignoreApiError } from './api/errors';
import { isRowList, type CacheService } from './cache.service';
import { combineSubscriptions } from './combineSubscriptions';
import type { FavouritesService } from './favourites.service';
import type { LocationService } from './location.service';
import { createPersistedStore } from './persistedStore';
import { serialiseRuns } from './serialiseRuns';
import type { Settings, SettingsService } from './settings.service';

interface AlertsCollaborators {
  publicApi: ApiClient;
  i18n: i18n;
  formatter: Formatter;
  cache: CacheService;
  favourites: FavouritesService;
  location: LocationService;
  settings: SettingsService;
}

function isAlertPlan(stored: unknown): stored is AlertPlan {
  return (
    isPlainObject(stored) &&
    isRowList(stored.presented, 'sendAt') &&
    isRowList(stored.pending, 'sendAt')
  );
}

function pickAlertRules(settings: Settings) {
  return pick(settings, [
    'alertsOn',
    'alertsFavouritesOnly',
    'hiddenTrucks',
    'quietFrom',
    'quietTo',
    'radiusKm',
  ]);
}

/** Presents pushes and schedules local notifications, against one log. */
export function createAlertsService(
  { backgroundRefresh, deviceStorage, locale, notifications }: Dependencies,
  {
    publicApi,
    i18n,
    formatter,
    cache,
    favourites,
    location,
    settings,
  }: AlertsCollaborators,
) {
  const store = createPersistedStore<AlertPlan>({
    storage: deviceStorage,
    key: 'alerts',
    formatVersion: 1,
    initialState: { presented: [], pending: [] },
    isValid: isAlertPlan,
  });
  const getPlan = () => settlePlan(store.getState(), Date.now());
  const getRules = () => pickAlertRules(settings.store.getState());
  const toContent = (alert: Alert) => buildAlertContent(alert, i18n, formatter);

  const writePendingToSystem = serialiseRuns(() =>
    notifications.replaceScheduled(
      getPlan().pending.map(alert => ({
        ...toContent(alert),
        triggerAtMs: Date.parse(alert.sendAt),
      })),
    ),
  );

  async function applyAlerts(offered: readonly Alert[]): Promise<void> {
    const { plan, due } = replacePendingAlerts(getPlan().presented, offered, {
      nowMs: Date.now(),
      timezone: locale.getTimezone(),
    });
    store.setState(plan);
    await writePendingToSystem();
    for (const alert of due) {
      await notifications.display(toContent(alert));
    }
  }

  async function canPresentAlerts(): Promise<boolean> {
    return (
      getRules().alertsOn &&
      (await notifications.checkPermission()) === 'granted'
    );
  }

  async function fetchAndApplySchedule(): Promise<void> {
    const alertPoint = location.getAlertPoint();
    const rules = getRules();
    if (!alertPoint || !(await canPresentAlerts())) {
      return getPlan().pending.length > 0 ? applyAlerts([]) : undefined;
    }
    const { alertsOn, hiddenTrucks, ...serverRules } = rules;
    const alerts = await publicApi.post('/alerts/schedule', {
      body: {
        ...alertPoint,
        ...serverRules,
        timezone: locale.getTimezone(),
        favouriteTruckIds: favourites.store.getState().truckIds,
        hiddenTruckIds: hiddenTrucks.map(truck => truck.id),
        presentedAlerts: getPlan().presented.map(alert => ({
          appearanceId: alert.appearanceId,
          eventId: alert.eventId,
          sentAt: alert.sendAt,
        })),
      },
    });
    // When the rules changed during the request, a further run is already queued.
    if (isEqual(rules, getRules())) {
      const confirmedAtMs = Date.now();
      await applyAlerts(alerts.map(alert => ({ ...alert, confirmedAtMs })));
    }
  }

  /** Keeps the pending alerts when the API is unreachable. Never reads the location. */
  const refreshSchedule = serialiseRuns(() =>
    fetchAndApplySchedule().catch(ignoreApiError),
  );

  async function presentPush(push: Schemas['Alert']): Promise<void> {
    const isHidden = getRules().hiddenTrucks.some(
      truck => truck.id === push.truckId,
    );
    if (!isHidden && (await canPresentAlerts())) {
      const now = new Date();
      await applyAlerts([
        { ...push, sendAt: now.toISOString(), confirmedAtMs: now.getTime() },
        ...getPlan().pending,
      ]);
    }
  }

  function updateBackgroundRefresh(): Promise<void> {
    return getRules().alertsOn
      ? backgroundRefresh.enable()
      : backgroundRefresh.disable();
  }

  function handleSettingsChange(current: Settings, previous: Settings): void {
    if (current.alertsOn !== previous.alertsOn) {
      void updateBackgroundRefresh();
    }
    if (!isEqual(pickAlertRules(current), pickAlertRules(previous))) {
      // Offline there is no new schedule, and the old one may break the new quiet hours.
      void applyAlerts([]).then(refreshSchedule);
    }
  }

  /** Offline there is no new schedule, so an unfollowed truck's alerts are dropped here. */
  async function handleFavouritesChange(): Promise<void> {
    const { truckIds } = favourites.store.getState();
    const { pending } = getPlan();
    const followed = pending.filter(alert => truckIds.includes(alert.truckId));
    if (getRules().alertsFavouritesOnly && followed.length < pending.length) {
      await applyAlerts(followed);
    }
    await refreshSchedule();
  }

  function startAlerts(): Unsubscribe {
    void updateBackgroundRefresh();
    return combineSubscriptions([
      settings.store.subscribe(handleSettingsChange),
      cache.store.subscribe(() => void refreshSchedule()),
      favourites.store.subscribe(() => void handleFavouritesChange()),
      location.store.subscribe(() => void refreshSchedule()),
    ]);
  }

  return { presentPush, refreshSchedule, startAlerts };
}
