import { AlertOverlay } from '@/features/travel/presentation/components/alert-overlay';
import {
  createTravelService,
  type TravelService,
} from '@/features/travel/presentation/service/travel-service';
import { bindTravelService } from '@/features/travel/presentation/use-travel';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export interface TravelModule extends FeatureModule {
  readonly service: TravelService;
}

export function createTravelModule(base: BaseServices): TravelModule {
  const { devices, profileStore, permissionStore } = base;
  const service = createTravelService({
    devices,
    getData: () => base.transitDataStore.getState().getData(),
    getPreferences: () => {
      const { sound, voice } = profileStore.getState().profile;
      return { sound, voice, language: base.getLanguage() };
    },
    reportError: base.noticeStore.getState().showError,
  });

  devices.location.defineTrackingTask(async (fixes) => {
    await base.waitForHydration();
    await service.handleFixes(fixes);
  });
  // The sound and the language are part of the notifications that are already scheduled.
  profileStore.subscribe(() => void service.dispatch({ type: 'tick' }));
  // iOS and Android answer a permission prompt without a resume.
  permissionStore.subscribe((state, previous) => {
    const hasChanged =
      state.location !== previous.location ||
      state.isLocationEnabled !== previous.isLocationEnabled ||
      state.notifications !== previous.notifications;
    if (hasChanged) void service.resume();
  });

  return {
    service,
    providers: [bindTravelService(service)],
    hydrate: service.hydrate,
    synchronize: service.resume,
    prepareErase: () => service.dispatch({ type: 'stop' }),
    Overlay: AlertOverlay,
  };
}
