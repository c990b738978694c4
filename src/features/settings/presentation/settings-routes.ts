import { ROUTES } from '@/core/navigation/routes';

export const SETTINGS_ROUTES = {
  about: `${ROUTES.settings}/about`,
  privacy: `${ROUTES.settings}/privacy`,
  dataSources: `${ROUTES.settings}/data-sources`,
  openSource: `${ROUTES.settings}/open-source`,
} as const;
