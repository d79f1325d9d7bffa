import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders, type AppDependencies } from './app-providers';

const routes = require.context('../../app', true, /\.tsx?$/);

/** The root component of both entry points. */
export function AppRoot(dependencies: AppDependencies): ReactNode {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
