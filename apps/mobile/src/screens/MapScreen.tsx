import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { GUTTER } from '../constants/layout.constants';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTheme } from '../contexts/ThemeContext';
import { centerCamera } from '../domain/mapCamera';
import { buildPins } from '../domain/pins';
import type { MapItem } from '../domain/zoomClusters';
import { useDiscoveryResults } from '../hooks/useDiscoveryResults';
import { useSearchLocation } from '../hooks/useSearchLocation';
import { useSelectPosition } from '../hooks/useSelectPosition';
import type { SearchLocation } from '../services/location.service';
import { MapControls } from './Map/MapControls';
import { NearbySheet } from './Map/NearbySheet';
import { PinSheet } from './Map/PinSheet';
import { useMapCamera } from './Map/useMapCamera';
import { useMapLayout } from './Map/useMapLayout';
import { useMapMarkers } from './Map/useMapMarkers';

export function MapScreen() {
  const searchLocation = useSearchLocation();
  return searchLocation && <ResultMap searchLocation={searchLocation} />;
}

interface ResultMapProps {
  searchLocation: SearchLocation;
}

function ResultMap({ searchLocation }: ResultMapProps) {
  const { t } = useTranslation('discovery');
  const { MapView } = useDependencies();
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  const { selectPosition, isLocating } = useSelectPosition();
  const results = useDiscoveryResults(searchLocation);
  const { listings, events, filters, statusClock, availability } = results;
  const pins = useMemo(() => buildPins(listings, events), [listings, events]);

  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const selectedPin = pins.find(pin => pin.id === selectedPinId);
  if (selectedPinId !== null && selectedPin === undefined) {
    // Otherwise its sheet would reopen when a filter brings the pin back.
    setSelectedPinId(null);
  }
  const clearSelection = useCallback(() => setSelectedPinId(null), []);

  const { restingFrame, getPinFrame } = useMapLayout(
    listings.length === 0 && availability !== 'loading',
  );
  const frame = selectedPin ? getPinFrame(selectedPin) : restingFrame;
  const {
    mapRef,
    initialCamera,
    camera,
    onViewportChange,
    moveCamera,
    fitResults,
    expandCluster,
  } = useMapCamera({ center: searchLocation, pins, filters, frame });

  function handleItemPress(item: MapItem) {
    Keyboard.dismiss();
    if (item.kind === 'cluster') {
      clearSelection();
      expandCluster(item, restingFrame);
    } else {
      setSelectedPinId(item.id);
      moveCamera(centerCamera(item.position, camera.zoom, getPinFrame(item)));
    }
  }

  function handleMapPress() {
    Keyboard.dismiss();
    clearSelection();
  }

  function handleShowPosition() {
    // The stored position is shown at once; the camera follows if the new one is far from it.
    if (searchLocation.kind === 'position') {
      fitResults();
    }
    void selectPosition();
  }

  const markers = useMapMarkers({
    pins,
    selectedPin,
    devicePosition: searchLocation.kind === 'position' ? searchLocation : null,
    camera,
    frame: restingFrame,
    statusClock,
    onItemPress: handleItemPress,
  });

  return (
    <Screen>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        colorScheme={colorScheme}
        isVisible={isFocused}
        bottomInset={restingFrame.bottomInset}
        accessibilityLabel={t('map.label')}
        onViewportChange={onViewportChange}
        onPress={handleMapPress}
        style={StyleSheet.absoluteFill}
      />
      <MapControls />
      {selectedPin ? (
        <PinSheet
          key={selectedPin.id}
          pin={selectedPin}
          results={results}
          height={frame.bottomInset}
          onClose={clearSelection}
        />
      ) : (
        <>
          <IconButton
            icon={faLocationArrow}
            label={t('map.showPosition')}
            variant="floating"
            color="primary"
            isDisabled={isLocating}
            onPress={handleShowPosition}
            style={[
              styles.positionButton,
              { bottom: frame.bottomInset + GUTTER },
            ]}
          />
          <NearbySheet
            isOtherTown={searchLocation.kind === 'otherTown'}
            results={results}
            frame={frame}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  positionButton: { position: 'absolute', right: GUTTER },
});
