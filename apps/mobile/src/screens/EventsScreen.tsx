import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationButton } from '../components/LocationButton';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { TabHeader } from '../components/TabHeader';
import { useSearchLocation } from '../hooks/useSearchLocation';
import { AllEventsList } from './Events/AllEventsList';
import { NearbyEventsList } from './Events/NearbyEventsList';

const SCOPES = ['nearby', 'everywhere'] as const;

export function EventsScreen() {
  const { t } = useTranslation(['events', 'common']);
  const origin = useSearchLocation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('nearby');

  if (origin === null) {
    return null;
  }
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Events')} subtitle={<LocationButton />}>
        <SegmentedControl
          label={t('list.scope')}
          options={SCOPES.map(value => ({ value, label: t(`list.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </TabHeader>
      {scope === 'nearby' ? (
        <NearbyEventsList
          origin={origin}
          onShowEverywhere={() => setScope('everywhere')}
        />
      ) : (
        <AllEventsList origin={origin} />
      )}
    </Screen>
  );
}
