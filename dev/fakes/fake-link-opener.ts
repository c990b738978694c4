import { errAsync, okAsync, type ResultAsync } from 'neverthrow';

import type { LinkOpener } from '@/core/devices/link-opener';
import { type AppError, createError } from '@/core/errors/app-error';
import type { Coordinates } from '@/core/geo/geo';
import { isHttpsUrl } from '@/core/validation/https-url';

import { createEmitter } from './emitter';

export type LinkRequest =
  | { readonly type: 'webPage'; readonly url: string }
  | { readonly type: 'walkingDirections'; readonly destination: Coordinates }
  | { readonly type: 'appSettings' }
  | { readonly type: 'share'; readonly text: string };

export interface FakeLinkOpener extends LinkOpener {
  /** Every successful request, in order. */
  readonly getRequests: () => readonly LinkRequest[];
  readonly getOpenedUrls: () => readonly string[];
  readonly getSharedTexts: () => readonly string[];
  /** When true, every request fails. */
  readonly setFailing: (isFailing: boolean) => void;
  readonly onRequest: (listener: (request: LinkRequest) => void) => () => void;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const events = createEmitter<LinkRequest>();
  let requests: readonly LinkRequest[] = [];
  let isFailing = false;

  function recordRequest(request: LinkRequest): ResultAsync<void, AppError> {
    if (isFailing) {
      const messageKey = request.type === 'share' ? 'shareFailed' : 'linkFailed';
      return errAsync(createError(messageKey, 'injected failure'));
    }
    requests = [...requests, request];
    events.emit(request);
    return okAsync();
  }

  return {
    openWebPage: (url) =>
      isHttpsUrl(url)
        ? recordRequest({ type: 'webPage', url })
        : errAsync(createError('linkFailed', `url "${url}" is not https`)),
    openWalkingDirections: ({ lat, lon }) =>
      recordRequest({ type: 'walkingDirections', destination: { lat, lon } }),
    openAppSettings: () => recordRequest({ type: 'appSettings' }),
    shareText: (text) => recordRequest({ type: 'share', text }),
    getRequests: () => requests,
    getOpenedUrls: () => requests.flatMap((entry) => (entry.type === 'webPage' ? entry.url : [])),
    getSharedTexts: () => requests.flatMap((entry) => (entry.type === 'share' ? entry.text : [])),
    setFailing: (nextIsFailing) => {
      isFailing = nextIsFailing;
    },
    onRequest: events.subscribe,
  };
}
