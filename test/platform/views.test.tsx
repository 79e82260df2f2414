import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker } from '../../src/platform/views/date-picker';
import { DeviceMap } from '../../src/platform/views/map';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
  NativeUserLocation: 'NativeUserLocation',
}));

describe('map', () => {
  const buildMap = (props) => (
    <DeviceMap focus={[{ lat: 50, lng: 10 }]} colors={{}} isDark={false} {...props} />
  );

  test('gives MapLibre longitude before latitude', () => {
    render(buildMap({ lines: [{ path: [{ lat: 50, lng: 10 }], isSelected: true }] }));

    expect(screen.UNSAFE_getByType('Camera').props.bounds).toEqual([9.995, 49.995, 10.005, 50.005]);
    expect(screen.UNSAFE_getByProps({ id: 'routes' }).props.data.features[0].geometry.coordinates).toEqual([
      [10, 50],
    ]);
  });

  test('mounts the camera before there is anything to show', () => {
    render(buildMap({ focus: [] }));

    expect(screen.UNSAFE_getAllByType('Camera')).toHaveLength(1);
  });

  test('does not move the camera while the position is live', () => {
    const fitBounds = jest.fn();
    render(buildMap({}), { createNodeMock: () => ({ fitBounds }) });

    screen.rerender(buildMap({ isPositionLive: true, currentPosition: { lat: 51, lng: 11 } }));

    expect(screen.UNSAFE_getByType('Camera').props.bounds).toEqual([9.995, 49.995, 10.005, 50.005]);
    expect(fitBounds).not.toHaveBeenCalled();
  });

  test('returns to an unchanged focus on request', () => {
    const fitBounds = jest.fn();
    render(buildMap({}), { createNodeMock: () => ({ fitBounds }) });

    screen.rerender(buildMap({ focusRequestCount: 1 }));

    expect(fitBounds.mock.calls).toEqual([[[9.995, 49.995, 10.005, 50.005], expect.anything()]]);
  });

  test('reports the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    render(buildMap({ onMarkerPress, markers: [{ id: 'station-1', location: { lat: 50, lng: 10 } }] }));
    const source = screen.UNSAFE_getByProps({ id: 'markers' });

    fireEvent.press(source, { nativeEvent: { features: source.props.data.features } });

    expect(onMarkerPress).toHaveBeenCalledWith('station-1');
  });
});

test('the date picker reports the local calendar date', () => {
  const onSelect = jest.fn();
  render(<DeviceDatePicker value="2026-03-18" colors={{}} onSelect={onSelect} onDismiss={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2026, 1, 28, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onSelect.mock.calls).toEqual([['2026-02-28']]);
});
