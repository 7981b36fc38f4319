import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import type { RootStackScreenProps } from '../types/navigation.types';
import { AppearanceForm } from './EditAppearance/AppearanceForm';

export function EditAppearanceScreen({
  route,
}: RootStackScreenProps<'EditAppearance'>) {
  const { truckId, appearance, draft } = route.params;

  return (
    <OwnedTruckLoader truckId={truckId}>
      {truck => (
        <AppearanceForm truck={truck} appearance={appearance} draft={draft} />
      )}
    </OwnedTruckLoader>
  );
}
