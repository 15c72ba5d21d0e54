import { useState, type ReactNode } from 'react';
import { useAccountRefresh } from '../hooks/account/useAccountRefresh';
import { useBenefitPrefetch } from '../hooks/benefits/useBenefitPrefetch';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { BenefitCardScreen } from '../screens/benefits/BenefitCardScreen';
import { ShopsScreen } from '../screens/benefits/ShopsScreen';
import { BloodPressurePageScreen } from '../screens/bloodPressurePage/BloodPressurePageScreen';
import { ContestScreen } from '../screens/contests/ContestScreen';
import { ContestTeamScreen } from '../screens/contests/ContestTeamScreen';
import { PastContestsScreen } from '../screens/contests/PastContestsScreen';
import { CourseScreen } from '../screens/course/CourseScreen';
import { StampBookScreen } from '../screens/course/StampBookScreen';
import { StampScreen } from '../screens/course/StampScreen';
import { CheckInScreen } from '../screens/events/CheckInScreen';
import { EventScreen } from '../screens/events/EventScreen';
import { GroupNameScreen } from '../screens/groups/GroupNameScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { GroupSettingsScreen } from '../screens/groups/GroupSettingsScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import { WeeklySummaryScreen } from '../screens/home/WeeklySummaryScreen';
import { DisplayScreen } from '../screens/menu/DisplayScreen';
import { HelpScreen } from '../screens/menu/HelpScreen';
import { HelpTopicScreen } from '../screens/menu/HelpTopicScreen';
import { LegalDocumentScreen } from '../screens/menu/LegalDocumentScreen';
import { SourcesScreen } from '../screens/menu/SourcesScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { PointsScreen } from '../screens/points/PointsScreen';
import { PublicNameScreen } from '../screens/publicNames/PublicNameScreen';
import { NearbyRanksScreen } from '../screens/rankings/NearbyRanksScreen';
import { AddRecordScreen } from '../screens/records/AddRecordScreen';
import { BloodPressureTargetScreen } from '../screens/records/BloodPressureTargetScreen';
import { EditRecordScreen } from '../screens/records/EditRecordScreen';
import { RecordChartScreen } from '../screens/records/RecordChartScreen';
import { NotificationsScreen } from '../screens/reminders/NotificationsScreen';
import { DataExportScreen } from '../screens/reports/DataExportScreen';
import { DoctorReportScreen } from '../screens/reports/DoctorReportScreen';
import { ManualStepsScreen } from '../screens/steps/ManualStepsScreen';
import { StepGoalScreen } from '../screens/steps/StepGoalScreen';
import { StepHistoryScreen } from '../screens/steps/StepHistoryScreen';
import { RecoveryCodeScreen } from '../screens/transfer/RecoveryCodeScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';
import { GuardedTabNavigator } from './GuardedTabNavigator';
import { InvitationHandler } from './InvitationHandler';
import { ReminderTapHandler } from './ReminderTapHandler';
import { FORM_OPTIONS, Stack, STACK_OPTIONS } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedInNavigator(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useAccountRefresh();
  useBenefitPrefetch();
  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        layout={({ children }) => (
          <>
            {children}
            {isReady && <ReminderTapHandler />}
            {isReady && <InvitationHandler />}
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={GuardedTabNavigator} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="BenefitCard" component={BenefitCardScreen} />
        <Stack.Screen name="Shops" component={ShopsScreen} />
        <Stack.Screen name="BloodPressurePage" component={BloodPressurePageScreen} />
        <Stack.Screen name="Contest" component={ContestScreen} />
        <Stack.Screen name="ContestTeam" component={ContestTeamScreen} />
        <Stack.Screen name="PastContests" component={PastContestsScreen} />
        <Stack.Screen name="Course" component={CourseScreen} />
        <Stack.Screen name="StampBook" component={StampBookScreen} />
        <Stack.Screen name="Stamp" component={StampScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="Group" component={GroupScreen} />
        <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
        <Stack.Screen name="GroupName" component={GroupNameScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="JoinGroup" component={JoinGroupScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="WeeklySummary" component={WeeklySummaryScreen} />
        <Stack.Screen name="Display" component={DisplayScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
        <Stack.Screen name="Points" component={PointsScreen} />
        <Stack.Screen name="PublicName" component={PublicNameScreen} />
        <Stack.Screen name="NearbyRanks" component={NearbyRanksScreen} />
        <Stack.Screen name="AddRecord" component={AddRecordScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="EditRecord" component={EditRecordScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="RecordChart" component={RecordChartScreen} />
        <Stack.Screen
          name="BloodPressureTarget"
          component={BloodPressureTargetScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="DoctorReport" component={DoctorReportScreen} />
        <Stack.Screen name="DataExport" component={DataExportScreen} />
        <Stack.Screen name="ManualSteps" component={ManualStepsScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="StepGoal" component={StepGoalScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="StepHistory" component={StepHistoryScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
