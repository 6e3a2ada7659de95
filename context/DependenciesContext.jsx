import { createContext, useContext } from 'react';

const DependenciesContext = createContext(null);

export function DependenciesProvider({ dependencies, children }) {
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

/** Returns the object that `createDependencies` built: `{ services, apiClient, sessionStore, ... }`. */
export function useDependencies() {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies must be called inside a DependenciesProvider.');
  }
  return dependencies;
}
