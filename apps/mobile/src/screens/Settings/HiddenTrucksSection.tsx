import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GroupedRow } from '../../components/GroupedRow';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/useSettings';

export function HiddenTrucksSection() {
  const { t } = useTranslation('settings');
  const { unhideTruck } = useServices().settings;
  const { hiddenTrucks } = useSettings();

  if (hiddenTrucks.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={t('hiddenTrucks.title')}
      footer={t('hiddenTrucks.description')}
    >
      {hiddenTrucks.map(({ id, name }) => (
        <GroupedRow
          key={id}
          label={name}
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t('hiddenTrucks.unhide')}
              accessibilityLabel={t('hiddenTrucks.unhideTruck', { name })}
              onPress={() => unhideTruck(id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
