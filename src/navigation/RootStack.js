import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { AboutScreen } from '../screens/AboutScreen';
import { AnalysisScreen } from '../screens/AnalysisScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { ContactSheetScreen } from '../screens/ContactSheetScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MissingSourceScreen } from '../screens/MissingSourceScreen';
import { NotesScreen } from '../screens/NotesScreen';
import { RefusedFileScreen } from '../screens/RefusedFileScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ReviewsScreen } from '../screens/ReviewsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ValidationScreen } from '../screens/ValidationScreen';
import { COLORS, SPACING } from '../theme';

const Stack = createStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };

/** For screens whose own drags reach the edge, and for one that a swipe must not cancel. */
const NO_BACK_SWIPE = { gestureEnabled: false };

function GuardedStack({ state, children }) {
  useDoubleTapGuard(state.routes[state.index].key);
  return children;
}

const renderLayout = layoutProps => <GuardedStack {...layoutProps} />;

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    // The back swipe starts in the margin, clear of the detail chart.
    gestureResponseDistance: SPACING.xxl,
    ...(isMotionReduced && { animation: 'none' }),
  };
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator layout={renderLayout} screenOptions={screenOptions}>
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="Validation" component={ValidationScreen} />
        <Stack.Screen name="RefusedFile" component={RefusedFileScreen} />
        <Stack.Screen name="MissingSource" component={MissingSourceScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="ContactSheet" component={ContactSheetScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
