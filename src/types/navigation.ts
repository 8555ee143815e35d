import type { NavigatorScreenParams, PathConfig, RouteProp } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ProFeature } from '@/constants/pro-features';
import type { TabName } from '@/constants/tabs';

import type { AddBookRoutes } from './routes/add-book-routes';
import type { JournalRoutes } from './routes/journal-routes';
import type { QuoteRoutes } from './routes/quote-routes';
import type { ReadingRoutes } from './routes/reading-routes';
import type { SharingRoutes } from './routes/sharing-routes';
import type { ShelfRoutes } from './routes/shelf-routes';
import type { StatsRoutes } from './routes/stats-routes';
import type { TransferRoutes } from './routes/transfer-routes';

export type TabRoutes = Record<TabName, undefined>;

export type RootRoutes = AddBookRoutes &
  JournalRoutes &
  QuoteRoutes &
  ReadingRoutes &
  SharingRoutes &
  ShelfRoutes &
  StatsRoutes &
  TransferRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    MissingDetails: undefined;
    /** `feature` is the Pro feature that led here. */
    Paywall: { feature?: ProFeature } | undefined;
    Privacy: undefined;
  };

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: RouteProp<RootRoutes, Name>;
}

/** The entries that one feature adds to the root stack's static configuration. */
export type ScreenConfigs = {
  [Name in keyof RootRoutes]?: {
    screen: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    linking?: string | PathConfig<RootRoutes>;
  };
};
