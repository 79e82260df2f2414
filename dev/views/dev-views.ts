import type { NativeViews } from '../../src/ports/native-views';
import { SketchMap } from './sketch-map';
import { TypedDatePicker } from './typed-date-picker';

export const devViews: NativeViews = { Map: SketchMap, DatePicker: TypedDatePicker };
