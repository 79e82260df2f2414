import type { NativeViews } from '../ports/native-views';
import { createRequiredContext } from './required-context';

export const [NativeViewsContext, useNativeViews] = createRequiredContext<NativeViews>('NativeViewsContext');
