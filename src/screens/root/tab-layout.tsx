import { Tabs } from 'expo-router/js-tabs';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../components/theme';

const TABS = [
  { name: 'index', title: 'Map', icon: 'map' },
  { name: 'trips', title: 'Trips', icon: 'car' },
  { name: 'expenses', title: 'Expenses', icon: 'receipt-text' },
  { name: 'reports', title: 'Reports', icon: 'file-chart' },
  { name: 'settings', title: 'Settings', icon: 'cog' },
];

const TAB_BAR_HEIGHT = 56;

export function TabLayout() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: { fontSize: 24, fontWeight: '700' },
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: { fontSize: 12 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            headerShown: name !== 'index',
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon
                source={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? colors.primary : colors.onSurfaceVariant}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
