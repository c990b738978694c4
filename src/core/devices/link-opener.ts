import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Coordinates } from '@/core/geo/geo';

export interface LinkOpener {
  /** Opens `url` in the in-app browser. Fails for anything that `isHttpsUrl` rejects. */
  readonly openWebPage: (url: string) => ResultAsync<void, AppError>;
  /** Opens the phone's maps app. Only `destination` is passed to it. */
  readonly openWalkingDirections: (destination: Coordinates) => ResultAsync<void, AppError>;
  readonly openAppSettings: () => ResultAsync<void, AppError>;
  readonly shareText: (text: string) => ResultAsync<void, AppError>;
}
