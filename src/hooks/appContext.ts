import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import type { AppDependencies } from '../services/appDependencies';
import type { AppStores } from '../stores/appStores';
import type { InventoryState } from '../stores/inventoryStore';
import type { ServerState } from '../stores/serverStore';
import type { Session } from '../stores/session';

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const StoresContext = createContext<AppStores | null>(null);
export const SessionContext = createContext<Session | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no value at this point in the tree`);
  return value;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

/** Available on every screen except Onboarding and the first Server setup. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}

export function useServerState<Selection>(select: (state: ServerState) => Selection): Selection {
  return useStore(useStores().server, select);
}

export function useInventoryState<Selection>(
  select: (state: InventoryState) => Selection,
): Selection {
  return useStore(useSession().inventory, select);
}
