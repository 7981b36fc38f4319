import { useState } from 'react';

import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import type { RootStackScreenProps } from '../types/navigation.types';
import { MenuEditor } from './TruckMenu/MenuEditor';
import { MenuOrderEditor } from './TruckMenu/MenuOrderEditor';

export function TruckMenuScreen({ route }: RootStackScreenProps<'TruckMenu'>) {
  const [isReordering, setIsReordering] = useState(false);

  return (
    <OwnedTruckLoader truckId={route.params.truckId}>
      {truck =>
        isReordering ? (
          <MenuOrderEditor
            truck={truck}
            onClose={() => setIsReordering(false)}
          />
        ) : (
          <MenuEditor truck={truck} onReorder={() => setIsReordering(true)} />
        )
      }
    </OwnedTruckLoader>
  );
}
