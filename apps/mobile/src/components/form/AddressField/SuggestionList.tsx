import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faRoad } from '@fortawesome/free-solid-svg-icons/faRoad';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../../constants/layout.constants';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAreaLabel } from '../../../hooks/useAreaLabel';
import type { GeocodeResult } from '../../../types/schedule.types';
import { AppText } from '../../AppText';
import { Divider } from '../../Divider';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';

/** As many as fit above the keyboard. */
const MAX_SUGGESTION_COUNT = 4;
const ICONS = { address: faLocationDot, street: faRoad, town: faCity };

interface SuggestionListProps {
  suggestions: readonly GeocodeResult[];
  onSelect: (suggestion: GeocodeResult) => void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps) {
  const { colors } = useTheme();
  const getAreaLabel = useAreaLabel();

  if (suggestions.length === 0) {
    return null;
  }

  return (
    <View style={[styles.list, { backgroundColor: colors.surface }]}>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion, index) => {
        const { placeId, name, matchType } = suggestion;
        const area = getAreaLabel(suggestion);
        return (
          <Fragment key={placeId}>
            {index > 0 && <Divider />}
            <Touchable
              aria-label={`${name}, ${area}`}
              onPress={() => onSelect(suggestion)}
              style={styles.row}
            >
              <Icon icon={ICONS[matchType]} color="secondaryText" />
              <View style={styles.texts}>
                <AppText>{name}</AppText>
                <AppText variant="metadata">{area}</AppText>
              </View>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  row: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});
