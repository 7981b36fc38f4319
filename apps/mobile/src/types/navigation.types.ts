import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MenuItem, NewsPost, Appearance } from './api.types';

import type { AppearanceFormValues } from './schedule.types';

export type TabParamList = {
  Map: undefined;
  List: undefined;
  Events: undefined;
  News: undefined;
  Favourites: undefined;
};

export type SignedInRouteName = 'OperatorDashboard' | 'OrganiserEvents';

export type RootStackParamList = {
  /** Shows onboarding until there is a search location. */
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Filters: undefined;
  /** `browse` shows another town for now, without changing the home town. */
  TownSearch: { purpose: 'homeTown' | 'browse' };
  TruckDirectory: undefined;
  TruckProfile: { truckId: string };
  EventDetail: { eventId: string };
  ImageViewer: { imageUrl: string };
  Report: { targetType: 'truck' | 'news' | 'event'; targetId: string };
  Account: undefined;
  Settings: undefined;
  /** `nextRouteName` opens after signing in. */
  SignIn: { nextRouteName: SignedInRouteName } | undefined;
  OperatorDashboard: undefined;
  EditTruck: { truckId?: string };
  TruckNews: { truckId: string };
  PostNews: { truckId: string; post?: NewsPost };
  TruckMenu: { truckId: string };
  EditMenuItem: { truckId: string; item?: MenuItem };
  Appearances: { truckId: string };
  /** Edits `appearance`, or creates one that starts from `draft`. */
  EditAppearance: {
    truckId: string;
    appearance?: Appearance;
    draft?: Partial<AppearanceFormValues>;
  };
  Holiday: { truckId: string };
  TruckInvitations: { truckId: string };
  EventDays: { truckId: string; eventId: string };
  OrganiserEvents: undefined;
  ManageEvent: { eventId: string };
  EditEvent: { eventId?: string };
  InviteTrucks: { eventId: string };
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
