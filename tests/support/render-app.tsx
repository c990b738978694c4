import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { AppProvider } from '@/bootstrap/app-provider';

import { type AppOptions, type StartedApp, startServices } from './start-services';

/** Runs pending promises and zero-delay timers, such as storage writes and navigation. */
export async function flushTasks(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the real routes at `href` over `startServices`. Turns on Jest's fake timers. */
export async function renderApp(href: string, options: AppOptions = {}): Promise<StartedApp> {
  const app = await startServices(options);

  function Wrapper({ children }: { readonly children: ReactNode }): ReactElement {
    return <AppProvider services={app.services}>{children}</AppProvider>;
  }

  await renderRouter('./src/app', { initialUrl: href, wrapper: Wrapper });
  await flushTasks();
  return app;
}
