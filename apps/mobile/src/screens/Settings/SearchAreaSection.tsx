import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupedRow } from '../../components/GroupedRow';
import { RadiusSlider } from '../../components/RadiusSlider';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/useSettings';

export function SearchAreaSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { updateSettings } = useServices().settings;
  const { homeTown, radiusKm } = useSettings();

  return (
    <RowGroup title={t('search.title')} footer={t('search.radiusDescription')}>
      <GroupedRow
        icon={faHouse}
        label={t('search.homeTown')}
        value={homeTown?.name ?? t('search.noHomeTown')}
        onPress={() =>
          navigation.navigate('TownSearch', { purpose: 'homeTown' })
        }
      />
      <RadiusSlider
        labelVariant="control"
        radiusKm={radiusKm}
        onChange={newRadiusKm => updateSettings({ radiusKm: newRadiusKm })}
      />
    </RowGroup>
  );
}
