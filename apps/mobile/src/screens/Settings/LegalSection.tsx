import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { useConfiguration } from '../../hooks/useConfiguration';
import { LinkRow } from './LinkRow';

export function LegalSection() {
  const { t } = useTranslation('settings');
  const { privacyPolicyUrl, termsUrl, imprintUrl, contactEmail } =
    useConfiguration();

  if (!privacyPolicyUrl && !termsUrl && !imprintUrl && !contactEmail) {
    return null;
  }
  return (
    <RowGroup title={t('links.title')}>
      {privacyPolicyUrl !== null && (
        <LinkRow label={t('links.privacyPolicy')} url={privacyPolicyUrl} />
      )}
      {termsUrl !== null && <LinkRow label={t('links.terms')} url={termsUrl} />}
      {imprintUrl !== null && (
        <LinkRow label={t('links.imprint')} url={imprintUrl} />
      )}
      {contactEmail !== null && (
        <LinkRow
          label={t('links.contact')}
          description={contactEmail}
          url={`mailto:${contactEmail}`}
        />
      )}
    </RowGroup>
  );
}
