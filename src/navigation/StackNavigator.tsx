import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/account/AccountScreen';
import { LocationEditorScreen } from '../screens/boxes/containers/LocationEditorScreen';
import { SpaceEditorScreen } from '../screens/boxes/containers/SpaceEditorScreen';
import { BoxDetailScreen } from '../screens/boxes/detail/BoxDetailScreen';
import { PhotoViewerScreen } from '../screens/boxes/detail/PhotoViewerScreen';
import { EditBoxScreen } from '../screens/boxes/editor/EditBoxScreen';
import { NewBoxScreen } from '../screens/boxes/editor/NewBoxScreen';
import { ExportCsvScreen } from '../screens/csv/ExportCsvScreen';
import { ImportCsvScreen } from '../screens/csv/ImportCsvScreen';
import { ShowLabelScreen } from '../screens/labels/ShowLabelScreen';
import { PrintLabelsScreen } from '../screens/printing/PrintLabelsScreen';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { TermsScreen } from '../screens/settings/TermsScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** No route is a native modal, because iOS draws those above the app's sheets and toasts. */
export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
      <Stack.Screen name="ShowLabel" component={ShowLabelScreen} />
      <Stack.Screen name="PrintLabels" component={PrintLabelsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ExportCsv" component={ExportCsvScreen} />
      <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}>
        <Stack.Screen name="SpaceEditor" component={SpaceEditorScreen} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="NewBox" component={NewBoxScreen} />
        <Stack.Screen name="EditBox" component={EditBoxScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
