import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders, type AppDependencies } from './app-providers';

const routes = require.context('../../app', true, /\.tsx?$/);

/** The root component of both entry points. */
export function AppRoot(dependencies: AppDependencies): ReactNode {
  // Android draws each map marker once, so the icon font has to be ready before the first one.
  const [isFontLoaded, fontError] = useFonts(MaterialIcons.font);
  if (!isFontLoaded && !fontError) return null;

  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
