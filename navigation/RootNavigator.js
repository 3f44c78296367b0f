import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { useTheme } from '../hooks/useTheme';
import PantryItemScreen from '../screens/item/PantryItemScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import RecallDetailScreen from '../screens/recall/RecallDetailScreen';
import ResultScreen from '../screens/result/ResultScreen';
import RecentScansScreen from '../screens/scan/RecentScansScreen';
import SpendingScreen from '../screens/spending/SpendingScreen';
import { selectIsOnboardingDone } from '../store/selectors/session';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { page: background, card, cardBorder: border, link: primary } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card, border, primary } };
}

export default function RootNavigator() {
  const isOnboardingDone = useSelector(selectIsOnboardingDone);
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="RecentScans" component={RecentScansScreen} />
            <Stack.Screen name="RecallDetail" component={RecallDetailScreen} />
            <Stack.Screen name="PantryItem" component={PantryItemScreen} />
            <Stack.Screen name="Spending" component={SpendingScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ presentation: 'fullScreenModal' }}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
