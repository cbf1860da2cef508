import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';

import type {IconName} from '../components/Icon';
import type {Permission} from '../models/permissions';
import type {RouteParams} from './areas';
import type {TabName} from './tabs';

export type {RouteParams};
export type RouteName = keyof RouteParams;

export interface RouteRegistration<Name extends RouteName = RouteName> {
  name: Name;
  component: ComponentType;
  /** The acting employee needs this permission, or any one in the list. */
  permission?: Permission | Permission[];
}

export interface TabRegistration extends RouteRegistration<TabName> {
  /** Drawn at the top right of the tab's icon. */
  Badge?: ComponentType;
}

/** An entry appears when the acting employee may open its route. */
export interface DrawerEntry {
  route: RouteName;
  labelKey: ParseKeys;
  icon: IconName;
  Badge?: ComponentType;
}

export interface DrawerSummaryProps {
  /** Closes the drawer, and opens the route. */
  onOpenRoute(route: RouteName): void;
}

/** What one area of screens adds to the app. */
export interface AreaRegistration {
  tabs?: TabRegistration[];
  screens?: RouteRegistration<Exclude<RouteName, TabName>>[];
  drawerEntries?: DrawerEntry[];
  /** Drawn in the drawer's indigo header. */
  DrawerSummary?: ComponentType<DrawerSummaryProps>;
  /** Mounted beside the navigator for as long as the store is open. */
  Overlay?: ComponentType;
}
