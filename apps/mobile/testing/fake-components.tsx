import { Fragment, useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, TextInput, View } from 'react-native';
import type { DateTimePickerProps, KeyboardComponents } from '../src/platform/components';
import type { MapLineProps, MapMarkerProps, MapProvider, MapViewProps } from '../src/platform/map';

export const fakeKeyboard: KeyboardComponents = { Provider: Fragment, AwareScrollView: ScrollView, AvoidingView: View };

/** A test types the value into the field labelled `Picker value` and presses `Confirm picker`. */
export function FakeDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);
  return (
    <View>
      <TextInput accessibilityLabel="Picker value" value={draft} onChangeText={setDraft} />
      <Pressable role="button" accessibilityLabel="Confirm picker" onPress={() => onConfirm(draft)} />
      <Pressable role="button" accessibilityLabel="Cancel picker" onPress={onCancel} />
    </View>
  );
}

/** `fireEvent(screen.getByLabelText('Street map'), eventName, value)` calls this component's `on…` props. */
function FakeMapView({ ref, onReady, onCameraChange, children }: MapViewProps): ReactElement {
  const handleReady = useEffectEvent(onReady);
  useImperativeHandle(ref, () => ({ setCamera: onCameraChange }));
  useEffect(() => handleReady(), []);
  return <View accessibilityLabel="Street map">{children}</View>;
}

/** `fireEvent(marker, 'dragEnd', coordinates)` drags it. */
function FakeMapMarker({ accessibilityLabel, onPress, children }: MapMarkerProps): ReactElement {
  return (
    <Pressable role={onPress ? 'button' : 'img'} accessibilityLabel={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

function FakeMapLine({ isDotted }: MapLineProps): ReactElement {
  return <View accessibilityLabel={isDotted ? 'Dotted line' : 'Solid line'} />;
}

export const fakeStreetMap: MapProvider = { View: FakeMapView, Marker: FakeMapMarker, Line: FakeMapLine };
