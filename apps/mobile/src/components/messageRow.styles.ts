import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../constants/layout.constants';

/** A message with its action, which moves below the message rather than squeezing it. */
export const messageRowStyles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    marginVertical: -SPACING.sm,
    justifyContent: 'center',
  },
});
