import type { Visibility } from '@moonline/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OutboxEntry } from '../application/outbox';

export type TabRoutes = {
  Sky: undefined;
  Voyage: undefined;
  Write: undefined;
  /** A new `resetKey` returns Records to the top of Mine. */
  Records: { resetKey: number } | undefined;
  Traveler: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  AccountCodes: undefined;
  LocationPermission: undefined;
  Recover: undefined;
  Policies: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LogDetail: { logId: string; isNewlyOpened?: boolean };
  Photo: { photoUrl: string; aspectRatio: number; description: string };
  EditLog: { logId: string; text: string; visibility: Visibility };
  EditUnsentLog: { entry: OutboxEntry };
  Activity: undefined;
  Calendar: undefined;
  Friends: undefined;
  Blocked: undefined;
  NewRecoveryCode: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;
