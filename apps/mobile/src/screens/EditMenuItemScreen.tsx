import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import type { RootStackScreenProps } from '../types/navigation.types';
import { MenuItemForm } from './EditMenuItem/MenuItemForm';

export function EditMenuItemScreen({
  route,
}: RootStackScreenProps<'EditMenuItem'>) {
  const { truckId, item } = route.params;

  return (
    <OwnedTruckLoader truckId={truckId}>
      {truck => <MenuItemForm truck={truck} item={item} />}
    </OwnedTruckLoader>
  );
}
