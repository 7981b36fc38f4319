import { useTranslation } from 'react-i18next';

import { useFilters } from '../../hooks/useFilters';
import { SearchField, type SearchFieldProps } from '../SearchField';

type QueryFieldProps = Pick<SearchFieldProps, 'isFloating' | 'style'>;

/** Edits the query that the map and the list share. */
export function QueryField(props: QueryFieldProps) {
  const { t } = useTranslation('discovery');
  const { filters, updateFilters } = useFilters();

  return (
    <SearchField
      {...props}
      value={filters.query}
      onChange={query => updateFilters({ query })}
      placeholder={t('searchPlaceholder')}
    />
  );
}
