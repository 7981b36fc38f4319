import type { Static } from '@sinclair/typebox';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import { roundCoordinates } from '../domain/distance';
import { Type, Value } from '../domain/typebox';
import type { Dependencies } from '../types/dependencies.types';
import type { PermissionStatus } from '../types/device.types';
import type { Coordinates } from '../types/geo.types';
import { createPersistedStore } from './persistedStore';
import type { SettingsService, Town } from './settings.service';

const positionSchema = Type.Object({
  lastPosition: Type.Union([
    Type.Object({ lat: Type.Number(), lng: Type.Number() }),
    Type.Null(),
  ]),
});

/** The centre of the search and of all distances. */
export type SearchLocation = Coordinates &
  ({ kind: 'position' } | { kind: 'homeTown' | 'otherTown'; name: string });

export type PositionRequestResult =
  Exclude<PermissionStatus, 'granted'> | 'located' | 'unavailable';

export function createLocationService(
  { location, deviceStorage }: Dependencies,
  settings: SettingsService,
) {
  // The last position is stored so that cached pins show before the GPS answers.
  const positionStore = createPersistedStore<Static<typeof positionSchema>>({
    storage: deviceStorage,
    key: 'position',
    formatVersion: 1,
    initialState: { lastPosition: null },
    isValid: stored => Value.Check(positionSchema, stored),
  });
  const otherTownStore = createStore<{ town: Town | null }>(() => ({
    town: null,
  }));
  let townSelectionCount = 0;

  /** Ignores the other town. Null means that onboarding is needed. */
  function getOwnLocation(): SearchLocation | null {
    const { homeTown, locationMode } = settings.store.getState();
    const { lastPosition } = positionStore.getState();
    if (locationMode === 'position' && lastPosition) {
      return { kind: 'position', ...lastPosition };
    }
    return homeTown && toSearchLocation('homeTown', homeTown);
  }

  function getSearchLocation(): SearchLocation | null {
    const { town } = otherTownStore.getState();
    return town ? toSearchLocation('otherTown', town) : getOwnLocation();
  }

  function getAlertPoint(): Coordinates | null {
    const ownLocation = getOwnLocation();
    return ownLocation && roundCoordinates(ownLocation, 3);
  }

  const store = createStore(() => ({ searchLocation: getSearchLocation() }));
  function updateSearchLocation(): void {
    const searchLocation = getSearchLocation();
    if (!isEqual(searchLocation, store.getState().searchLocation)) {
      store.setState({ searchLocation });
    }
  }
  settings.store.subscribe(updateSearchLocation);
  positionStore.subscribe(updateSearchLocation);
  otherTownStore.subscribe(updateSearchLocation);

  const isFollowingPosition = () =>
    settings.store.getState().locationMode === 'position';

  /** Reads the position when the app follows it. Never prompts. */
  async function refreshPosition(): Promise<void> {
    if (!isFollowingPosition()) {
      return;
    }
    if ((await location.checkPermission()) !== 'granted') {
      positionStore.setState({ lastPosition: null });
      return;
    }
    const lastPosition = await location.getPosition();
    if (lastPosition && isFollowingPosition()) {
      positionStore.setState({ lastPosition });
    }
  }

  /** Asks for the permission; on success the app follows the position from now on. */
  async function selectPosition(): Promise<PositionRequestResult> {
    const initialTownSelectionCount = townSelectionCount;
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      return permission;
    }
    const lastPosition = await location.getPosition();
    if (!lastPosition) {
      return 'unavailable';
    }
    // The GPS can take seconds, and a town selected meanwhile is the later choice.
    if (townSelectionCount === initialTownSelectionCount) {
      positionStore.setState({ lastPosition });
      settings.updateSettings({ locationMode: 'position' });
      otherTownStore.setState({ town: null });
    }
    return 'located';
  }

  /** Centres on the home town, after replacing it with `town` if given. */
  function selectHomeTown(town?: Town): void {
    townSelectionCount += 1;
    const homeTown = town
      ? pick(town, ['name', 'lat', 'lng', 'countryCode', 'placeId'])
      : settings.store.getState().homeTown;
    settings.updateSettings({ homeTown, locationMode: 'homeTown' });
    otherTownStore.setState({ town: null });
    positionStore.setState({ lastPosition: null });
  }

  /** Lasts until the app restarts, and changes neither the home town nor alerts. */
  function selectOtherTown(town: Town): void {
    townSelectionCount += 1;
    otherTownStore.setState({ town });
  }

  return {
    store,
    positionStore,
    getAlertPoint,
    getOwnLocation,
    refreshPosition,
    selectPosition,
    selectHomeTown,
    selectOtherTown,
  };
}

function toSearchLocation(
  kind: 'homeTown' | 'otherTown',
  { name, lat, lng }: Town,
): SearchLocation {
  return { kind, name, lat, lng };
}

export type LocationService = ReturnType<typeof createLocationService>;
