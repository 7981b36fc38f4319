import type { StyleProp, ViewStyle } from 'react-native';

import { useOwnedTrucks } from '../hooks/useOwnedTrucks';
import { TruckHeading } from './TruckHeading';

interface SelectedTruckHeadingProps {
  truckId: string;
  style?: StyleProp<ViewStyle>;
}

/** Names the truck that a screen changes. Renders nothing for an operator with one truck. */
export function SelectedTruckHeading({
  truckId,
  style,
}: SelectedTruckHeadingProps) {
  const { data: trucks = [] } = useOwnedTrucks();
  const truck = trucks.find(({ id }) => id === truckId);

  return truck && trucks.length > 1 ? (
    <TruckHeading truck={truck} style={style} />
  ) : null;
}
