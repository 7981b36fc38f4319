import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../src/types/dateTimePicker.types';
import type { MapViewProps } from '../src/types/map.types';

const WORLD_BOUNDS = { north: 85, south: -85, east: 180, west: -180 };

/** Renders every marker as a button, and its camera as the JSON `accessibilityValue` of `map`. */
export function FakeMapView({
  ref,
  initialCamera,
  markers,
  accessibilityLabel,
  onViewportChange,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);
  useEffect(() => {
    onViewportChange?.({ ...camera, bounds: WORLD_BOUNDS });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A map reports camera changes only.
  }, [camera]);

  return (
    <View
      testID="map"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: JSON.stringify(camera) }}
    >
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
          {...{ onDragEnd: marker.onDragEnd }}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** `fireEvent.changeText` on `dateTimePicker` confirms that value. */
export function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return (
    <TextInput testID="dateTimePicker" value={value} onChangeText={onConfirm} />
  );
}
