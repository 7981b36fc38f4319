import { skipToken, useQuery } from '@tanstack/react-query';
import { isEqual, pick } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { ACCOUNT_QUERY_KEY } from '../../../constants/query.constants';
import { useServices } from '../../../contexts/ServicesContext';
import { toSearchKey } from '../../../domain/search';
import type { Coordinates } from '../../../types/geo.types';
import type {
  AddressValue,
  GeocodeResult,
  RecentLocation,
} from '../../../types/schedule.types';
import { useAddressSearch } from './useAddressSearch';

/** `placeLabel` is given when a recent location has one. */
export type AddressChangeHandler = (
  value: AddressValue,
  placeLabel?: string,
) => void;

/** Why an entered address has no pin. */
type AddressProblem = 'notFound' | 'chooseSuggestion' | 'searchFailed';

const isTown = (result: GeocodeResult) => result.matchType === 'town';
const getPosition = (location: Coordinates) => pick(location, ['lat', 'lng']);

function useNearestAddress(position: Coordinates | null): string | undefined {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'nearestAddress', position],
    queryFn: position
      ? () => api.post('/geocode/nearest', { body: position })
      : skipToken,
    staleTime: 'static',
  });
  return data?.result?.name;
}

/**
 * Keeps the address and the pin consistent: typing removes a pin that stood for the previous
 * text, a pin placed by hand outlasts typing, and a town only centres the map.
 */
export function useAddressEntry(
  value: AddressValue,
  onChange: AddressChangeHandler,
) {
  const [typedAddress, setTypedAddress] = useState('');
  const [selectedTown, setSelectedTown] = useState<GeocodeResult | null>(null);
  const [placedPin, setPlacedPin] = useState<Coordinates | null>(null);
  const manualPin = isEqual(placedPin, value.position) ? placedPin : null;
  const query = typedAddress === value.address ? typedAddress.trim() : '';
  const { results, isSettled, isError } = useAddressSearch(query);
  const nearestAddress = useNearestAddress(manualPin);

  const [exactMatch, ...otherExactMatches] = results.filter(
    result =>
      !isTown(result) && toSearchKey(result.name) === toSearchKey(query),
  );
  const unambiguousMatch =
    isSettled && otherExactMatches.length === 0 ? exactMatch : undefined;

  const placePinAtMatch = useEffectEvent((match: GeocodeResult) =>
    onChange({ address: match.name, position: getPosition(match) }),
  );
  useEffect(() => {
    if (unambiguousMatch) {
      placePinAtMatch(unambiguousMatch);
    }
  }, [unambiguousMatch]);

  const fillEmptyAddress = useEffectEvent((address: string) => {
    if (value.address.trim() === '') {
      onChange({ ...value, address });
    }
  });
  useEffect(() => {
    if (nearestAddress !== undefined) {
      fillEmptyAddress(nearestAddress);
    }
  }, [nearestAddress, manualPin]);

  function typeAddress(address: string) {
    setTypedAddress(address);
    setSelectedTown(null);
    onChange({ address, position: manualPin });
  }

  function selectLocation(
    address: string,
    position: Coordinates | null,
    placeLabel?: string,
  ) {
    Keyboard.dismiss();
    setTypedAddress('');
    onChange({ address, position }, placeLabel);
  }

  function selectSuggestion(result: GeocodeResult) {
    if (!isTown(result)) {
      selectLocation(result.name, getPosition(result));
      return;
    }
    // Text beyond the town's name is a street that the gazetteer lacks.
    const isTownPrefix = toSearchKey(result.name).startsWith(
      toSearchKey(query),
    );
    setSelectedTown(result);
    selectLocation(isTownPrefix ? result.name : value.address, null);
  }

  function selectFirstSuggestion() {
    if (isSettled && results[0]) {
      selectSuggestion(unambiguousMatch ?? results[0]);
    }
  }

  function placePin(position: Coordinates, address = value.address) {
    setPlacedPin(position);
    selectLocation(address, position);
  }

  function findProblem(): AddressProblem | undefined {
    if (value.position !== null) {
      return undefined;
    }
    if (!isSettled) {
      return selectedTown ? 'notFound' : undefined;
    }
    if (isError) {
      return 'searchFailed';
    }
    return results.every(isTown) ? 'notFound' : 'chooseSuggestion';
  }

  const problem = findProblem();
  return {
    problem,
    suggestions: unambiguousMatch ? [] : results,
    townCenter:
      problem === 'notFound' ? (selectedTown ?? results[0] ?? null) : null,
    nearestAddress:
      nearestAddress === value.address ? undefined : nearestAddress,
    typeAddress,
    selectRecentLocation: (recent: RecentLocation) =>
      selectLocation(
        recent.address,
        getPosition(recent),
        recent.placeLabel ?? undefined,
      ),
    selectSuggestion,
    selectFirstSuggestion,
    placePin,
    /** Clears the address, so that the nearest one replaces it. */
    selectDevicePosition: (position: Coordinates) => placePin(position, ''),
  };
}
