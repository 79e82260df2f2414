import type { NativeViews } from '../../ports/native-views';
import { DeviceDatePicker } from './date-picker';
import { DeviceMap } from './map';

export const deviceViews: NativeViews = { Map: DeviceMap, DatePicker: DeviceDatePicker };
