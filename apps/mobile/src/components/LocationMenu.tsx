import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../hooks/useSettings';
import type { SearchLocation } from '../services/location.service';
import { ActionMenu, type MenuAction } from './ActionMenu';

interface LocationMenuProps {
  searchLocation: SearchLocation;
  onSelectPosition: () => void;
  onClose: () => void;
}

export function LocationMenu({
  searchLocation,
  onSelectPosition,
  onClose,
}: LocationMenuProps) {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { location } = useServices();
  const { homeTown } = useSettings();

  const homeTownAction: MenuAction = homeTown
    ? {
        label: homeTown.name,
        description: t('location.homeTown'),
        onPress: () => location.selectHomeTown(),
      }
    : {
        label: t('location.chooseHomeTown'),
        onPress: () =>
          navigation.navigate('TownSearch', { purpose: 'homeTown' }),
      };

  return (
    <ActionMenu
      title={t('location.title')}
      onClose={onClose}
      actions={[
        {
          label: t('location.myPosition'),
          icon: faLocationArrow,
          isSelected: searchLocation.kind === 'position',
          onPress: onSelectPosition,
        },
        {
          ...homeTownAction,
          icon: faHouse,
          isSelected: searchLocation.kind === 'homeTown',
        },
        {
          label: t('location.otherTown'),
          description: t('location.otherTownHint'),
          icon: faMagnifyingGlass,
          isSelected: searchLocation.kind === 'otherTown',
          onPress: () =>
            navigation.navigate('TownSearch', { purpose: 'browse' }),
        },
      ]}
    />
  );
}
