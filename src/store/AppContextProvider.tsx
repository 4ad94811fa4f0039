import { createContext, type ReactNode } from 'react';
import type { AppContext } from './createAppContext';

export const ReactAppContext = createContext<AppContext | null>(null);

interface AppContextProviderProps {
  context: AppContext;
  children: ReactNode;
}

export function AppContextProvider({ context, children }: AppContextProviderProps) {
  return <ReactAppContext value={context}>{children}</ReactAppContext>;
}
