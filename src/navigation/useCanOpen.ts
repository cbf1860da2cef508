import {createContext, useContext} from 'react';

import type {RouteName} from './types';

export const PermittedRoutesContext = createContext<ReadonlySet<string>>(new Set());

/** Returns a function that tells whether the acting employee may open a route. */
export function useCanOpen(): (name: RouteName) => boolean {
  const permittedRoutes = useContext(PermittedRoutesContext);
  return name => permittedRoutes.has(name);
}
