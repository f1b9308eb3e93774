import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoxInput } from '../database/inputSchemas';
import type { PrintableLabel } from '../types/printableLabel';

/** The action that opened the Paywall. It selects the headline. */
export type PaywallTrigger =
  | 'boxLimit'
  | 'spaceLimit'
  | 'print'
  | 'exportLabel'
  | 'exportCsv'
  | 'importCsv'
  | 'sync'
  | 'settings';

export type PrintScope =
  { spaceId: string } | { locationId: string } | { boxIds: string[] } | { label: PrintableLabel };

export type TabRoutes = {
  Boxes: undefined;
  Scan: undefined;
  Search: { query?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SpaceEditor: { spaceId?: string };
  LocationEditor: { spaceId: string; locationId?: string };
  /** `draft` restores the input of an edit that the system interrupted. */
  NewBox: { spaceId: string; locationId?: string; draft?: BoxInput };
  EditBox: { boxId: string; draft?: BoxInput };
  BoxDetail: { boxId: string };
  PhotoViewer: { boxId: string; photoIndex: number };
  ShowLabel: { boxId: string };
  PrintLabels: { scope: PrintScope };
  Paywall: { trigger: PaywallTrigger };
  ExportCsv: undefined;
  ImportCsv: undefined;
  Account: { enablesSync?: boolean } | undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
