import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import type { RootStackScreenProps } from '../types/navigation.types';
import { TruckForm } from './EditTruck/TruckForm';

export function EditTruckScreen({ route }: RootStackScreenProps<'EditTruck'>) {
  const { truckId } = route.params;

  if (truckId === undefined) {
    return <TruckForm truck={null} />;
  }
  return (
    <OwnedTruckLoader truckId={truckId}>
      {truck => <TruckForm truck={truck} />}
    </OwnedTruckLoader>
  );
}
