import type { MapContent } from '../domain/map-content';
import { useNativeViews } from '../hooks/use-native-views';
import { useAppTheme } from './theme';

export const MAP_ATTRIBUTION = 'OpenFreeMap ©\u00a0OpenMapTiles, data ©\u00a0OpenStreetMap contributors';

interface Props extends MapContent {
  onMarkerPress?: (markerId: string) => void;
}

/** The injected map in the theme's colours. It fills its parent. */
export function MapView(props: Props) {
  const views = useNativeViews();
  const { colors, dark } = useAppTheme();
  return (
    <views.Map
      {...props}
      isDark={dark}
      colors={{
        selected: colors.primary,
        unselected: colors.outline,
        outline: colors.surface,
        text: colors.onSurface,
      }}
    />
  );
}
