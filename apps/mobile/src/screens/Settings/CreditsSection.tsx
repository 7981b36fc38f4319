import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { LinkRow } from './LinkRow';

const CREDITS = [
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  {
    key: 'openStreetMap',
    name: 'OpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    key: 'fluentEmoji',
    name: 'Fluent Emoji',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    key: 'fontAwesome',
    name: 'Font Awesome',
    url: 'https://fontawesome.com/license/free',
  },
] as const;

export function CreditsSection() {
  const { t } = useTranslation('settings');

  return (
    <RowGroup title={t('credits.title')}>
      {CREDITS.map(({ key, name, url }) => (
        <LinkRow
          key={key}
          label={name}
          description={t(`credits.${key}`)}
          url={url}
        />
      ))}
    </RowGroup>
  );
}
