import type {Permission} from '../models/permissions';
import {AREAS} from './areas';
import {TAB_NAMES} from './tabs';
import type {RouteName} from './types';

export const TABS = AREAS.flatMap(area => area.tabs ?? []).sort(
  (a, b) => TAB_NAMES.indexOf(a.name) - TAB_NAMES.indexOf(b.name),
);
export const STACK_SCREENS = AREAS.flatMap(area => area.screens ?? []);
export const DRAWER_ENTRIES = AREAS.flatMap(area => area.drawerEntries ?? []);
export const DRAWER_SUMMARIES = AREAS.flatMap(area => area.DrawerSummary ?? []);
export const OVERLAYS = AREAS.flatMap(area => area.Overlay ?? []);

export function findPermittedRoutes(permissions: readonly Permission[]): Set<RouteName> {
  const permittedRoutes = [...TABS, ...STACK_SCREENS].filter(
    ({permission}) => !permission || [permission].flat().some(name => permissions.includes(name)),
  );
  return new Set(permittedRoutes.map(route => route.name));
}
