import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Icon from '../components/Icon';
import { FONT_FAMILIES } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import PantryScreen from '../screens/pantry/PantryScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import SearchScreen from '../screens/search/SearchScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { selectNewlyRecalledItems } from '../store/selectors/pantry';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 9;
const TAB_ICONS = { Scan: 'barcode', Search: 'search', Pantry: 'basket', Settings: 'settings' };

export default function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const newRecallCount = useSelector((state) => selectNewlyRecalledItems(state).length);

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.secondary,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelStyle: {
      fontFamily: FONT_FAMILIES.semiBold,
      fontWeight: 'normal',
      fontSize: 12,
      lineHeight: 16,
    },
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TAB_ICONS[route.name]}${focused ? '' : '-outline'}`} size={24} color={color} />
    ),
  });
  const badgeOptions = {
    tabBarBadge: newRecallCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : newRecallCount,
    tabBarBadgeStyle: {
      backgroundColor: colors.badge,
      color: colors.onDark,
      fontFamily: FONT_FAMILIES.extraBold,
      fontSize: 12,
    },
    tabBarAccessibilityLabel: `Pantry, ${newRecallCount} newly recalled`,
  };

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen
        name="Pantry"
        component={PantryScreen}
        options={newRecallCount > 0 ? badgeOptions : {}}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
