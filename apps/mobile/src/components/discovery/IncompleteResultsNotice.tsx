import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout.constants';
import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import { Notice } from '../Notice';

interface IncompleteResultsNoticeProps {
  results: DiscoveryResults;
}

/** Shown above results that come from a cache that covers only part of the search. */
export function IncompleteResultsNotice({
  results: { availability, listings },
}: IncompleteResultsNoticeProps) {
  const { t } = useTranslation('discovery');

  if (
    listings.length === 0 ||
    availability === 'complete' ||
    availability === 'loading'
  ) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      message={t('empty.incomplete')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
});
