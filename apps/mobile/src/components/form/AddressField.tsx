import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Artwork } from '../../constants/artwork.constants';
import { SPACING } from '../../constants/layout.constants';
import type { AddressValue, RecentLocation } from '../../types/schedule.types';
import { IconButton } from '../IconButton';
import { LocationShortcuts } from './AddressField/LocationShortcuts';
import { NearestAddressOffer } from './AddressField/NearestAddressOffer';
import { PinMap } from './AddressField/PinMap';
import { SuggestionList } from './AddressField/SuggestionList';
import {
  useAddressEntry,
  type AddressChangeHandler,
} from './AddressField/useAddressEntry';
import { TextField } from './TextField';

interface AddressFieldProps {
  value: AddressValue;
  onChange: AddressChangeHandler;
  /** From `validateAddress` or the server. */
  error?: string;
  /** Drawn in the pin. */
  artwork: Artwork;
  recentLocations?: readonly RecentLocation[];
}

/** An address with suggestions, and a map whose pin is the position that is saved. */
export function AddressField({
  value,
  onChange,
  error,
  artwork,
  recentLocations = [],
}: AddressFieldProps) {
  const { t } = useTranslation('schedule');
  const [isFocused, setIsFocused] = useState(false);
  const entry = useAddressEntry(value, onChange);
  const { problem, nearestAddress } = entry;
  // While the user types, a partial address is expected to be unresolved.
  const isProblemVisible = !isFocused || error !== undefined;

  return (
    <View style={styles.field}>
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        icon={faMagnifyingGlass}
        value={value.address}
        error={problem && isProblemVisible ? t(`address.${problem}`) : error}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChange={entry.typeAddress}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={entry.selectFirstSuggestion}
        trailing={
          value.address !== '' && (
            <IconButton
              icon={faCircleXmark}
              label={t('address.clear')}
              onPress={() => entry.typeAddress('')}
              style={styles.clearButton}
            />
          )
        }
      >
        <SuggestionList
          suggestions={entry.suggestions}
          onSelect={entry.selectSuggestion}
        />
      </TextField>
      <LocationShortcuts
        recentLocations={recentLocations}
        onRecentLocationSelected={entry.selectRecentLocation}
        onPositionFound={entry.selectDevicePosition}
      />
      <PinMap
        position={value.position}
        townCenter={isFocused ? null : entry.townCenter}
        fallbackCenter={recentLocations[0]}
        artwork={artwork}
        onPinPlaced={entry.placePin}
      />
      {nearestAddress !== undefined && (
        <NearestAddressOffer
          address={nearestAddress}
          onAccept={() => onChange({ ...value, address: nearestAddress })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  clearButton: { marginRight: -SPACING.md },
});
