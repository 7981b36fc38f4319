import type { Static } from '@sinclair/typebox';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { Type, Value } from '../domain/typebox';
import type { Language } from '../i18n';
import type { Schemas } from '../types/api.types';
import type { Dependencies } from '../types/dependencies.types';
import type { ApiClient } from './api/client';
import { ignoreApiError } from './api/errors';
import type { LocationService } from './location.service';
import { createPersistedStore } from './persistedStore';
import { serialiseRuns } from './serialiseRuns';
import type { SessionService } from './session.service';
import { settingsSchema, type SettingsService } from './settings.service';

const SYNCED_KEYS = [
  'homeTown',
  'radiusKm',
  'alertsOn',
  'alertsFavouritesOnly',
  'quietFrom',
  'quietTo',
] as const;

const syncedSettingsSchema = Type.Pick(settingsSchema, [...SYNCED_KEYS]);
const baselineSchema = Type.Object({
  /** The account's settings as of the latest sync; null before the first. */
  baseline: Type.Union([syncedSettingsSchema, Type.Null()]),
});

type SyncedSettings = Static<typeof syncedSettingsSchema>;

interface ProfileSyncCollaborators {
  api: ApiClient;
  language: Language;
  location: LocationService;
  session: SessionService;
  settings: SettingsService;
}

/** Returns the values of `current` that differ from `previous`. Quiet hours change as a pair. */
function selectChanges<Values extends SyncedSettings>(
  current: Values,
  previous: Record<string, unknown>,
): Partial<Values> {
  const changes = pickBy(
    current,
    (value, key) => !isEqual(value, previous[key]),
  );
  return 'quietFrom' in changes || 'quietTo' in changes
    ? { ...changes, quietFrom: current.quietFrom, quietTo: current.quietTo }
    : changes;
}

/** Merges three ways: a setting changed here since the latest sync wins, else the account's does. */
export function createProfileSyncService(
  { deviceStorage, locale }: Dependencies,
  { api, language, location, session, settings }: ProfileSyncCollaborators,
) {
  const store = createPersistedStore<Static<typeof baselineSchema>>({
    storage: deviceStorage,
    key: 'profileSync',
    formatVersion: 1,
    initialState: { baseline: null },
    isValid: stored => Value.Check(baselineSchema, stored),
  });
  session.subscribeToAccountChange(() => store.setState({ baseline: null }));

  function getDeviceProfile() {
    const deviceSettings = pick(settings.store.getState(), SYNCED_KEYS);
    const alertPoint = deviceSettings.alertsOn
      ? location.getAlertPoint()
      : null;
    return { ...deviceSettings, alertPoint, language };
  }

  function mergeSettings(profile: Schemas['Profile']): void {
    const local = pick(settings.store.getState(), SYNCED_KEYS);
    const remote = pick(profile, SYNCED_KEYS);
    // At sign-in, a new account takes the device's settings and a used one keeps its own.
    const baseline =
      store.getState().baseline ?? (profile.hasSavedSettings ? local : remote);
    const merged = {
      ...remote,
      homeTown: remote.homeTown ?? local.homeTown,
      ...selectChanges(local, baseline),
    };
    if (!isEqual(merged, local)) {
      settings.updateSettings(merged);
    }
    store.setState({ baseline: remote });
  }

  async function uploadChanges(
    accountId: string,
    changes: Schemas['PatchedProfileChangesRequest'],
  ): Promise<void> {
    if (Object.keys(changes).length === 0 || !session.isSignedInAs(accountId)) {
      return;
    }
    await api.patch('/profile', { body: changes });
    const { baseline } = store.getState();
    if (baseline && session.isSignedInAs(accountId)) {
      store.setState({
        baseline: pick({ ...baseline, ...changes }, SYNCED_KEYS),
      });
    }
  }

  async function syncAccount(): Promise<void> {
    const profile = await api.get('/profile');
    if (!session.isSignedInAs(profile.id)) {
      return;
    }
    session.updateAccount(profile);
    mergeSettings(profile);
    await uploadChanges(profile.id, selectChanges(getDeviceProfile(), profile));
    // Sent apart, because a timezone that the server does not know must not block the settings.
    const timezone = locale.getTimezone();
    if (timezone !== profile.timezone) {
      await uploadChanges(profile.id, { timezone });
    }
  }

  const syncProfile = serialiseRuns(async () => {
    if (session.store.getState().account) {
      await syncAccount().catch(ignoreApiError);
    }
  });

  return { getDeviceProfile, syncProfile };
}
