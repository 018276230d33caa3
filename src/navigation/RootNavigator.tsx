import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ArchivedGoalsScreen } from '../screens/ArchivedGoals/ArchivedGoalsScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeople/BlockedPeopleScreen';
import { ClarifyScreen } from '../screens/Clarify/ClarifyScreen';
import { ContextEditorScreen } from '../screens/ContextEditor/ContextEditorScreen';
import { ContextsScreen } from '../screens/Contexts/ContextsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { FeedbackScreen } from '../screens/Feedback/FeedbackScreen';
import { GoalDetailScreen } from '../screens/GoalDetail/GoalDetailScreen';
import { GoalReviewScreen } from '../screens/GoalReview/GoalReviewScreen';
import { LaterScreen } from '../screens/Later/LaterScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { NewReportScreen } from '../screens/NewReport/NewReportScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PasskeysScreen } from '../screens/Passkeys/PasskeysScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PermissionsScreen } from '../screens/Permissions/PermissionsScreen';
import { PlacesScreen } from '../screens/Places/PlacesScreen';
import { RecentlyClarifiedScreen } from '../screens/RecentlyClarified/RecentlyClarifiedScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShareReviewScreen } from '../screens/ShareReview/ShareReviewScreen';
import { SignInAgainScreen } from '../screens/SignIn/SignInAgainScreen';
import { TaskDetailScreen } from '../screens/TaskDetail/TaskDetailScreen';
import { WidgetSettingsScreen } from '../screens/WidgetSettings/WidgetSettingsScreen';
import { useTheme } from '../theme';
import type { RootRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { colors } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Later" component={LaterScreen} />
      <Stack.Screen name="RecentlyClarified" component={RecentlyClarifiedScreen} />
      <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
      <Stack.Screen name="ArchivedGoals" component={ArchivedGoalsScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Contexts" component={ContextsScreen} />
      <Stack.Screen name="ContextEditor" component={ContextEditorScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="WidgetSettings" component={WidgetSettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {/* A native modal presentation would cover sheets and toasts, which render at the root. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Clarify" component={ClarifyScreen} />
        <Stack.Screen name="GoalReview" component={GoalReviewScreen} />
        <Stack.Screen name="ShareReview" component={ShareReviewScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
