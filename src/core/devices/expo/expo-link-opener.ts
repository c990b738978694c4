import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { errAsync } from 'neverthrow';
import { Platform, Share } from 'react-native';

import type { LinkOpener } from '@/core/devices/link-opener';
import { createError, tryAsync } from '@/core/errors/app-error';
import type { Coordinates } from '@/core/geo/geo';
import { isHttpsUrl } from '@/core/validation/https-url';

/** Android's `geo:` scheme lets the rider choose any maps app, but carries no travel mode. */
function getDirectionsUrl({ lat, lon }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lon}&dirflg=w`
    : `geo:${lat},${lon}?q=${lat},${lon}`;
}

/** These calls can wait for the rider, so they have no timeout. */
export const expoLinkOpener: LinkOpener = {
  openWebPage: (url) =>
    isHttpsUrl(url)
      ? tryAsync(async () => void (await WebBrowser.openBrowserAsync(url)), 'linkFailed')
      : errAsync(createError('linkFailed', `url "${url}" is not https`)),
  openWalkingDirections: (destination) =>
    tryAsync(async () => void (await Linking.openURL(getDirectionsUrl(destination))), 'linkFailed'),
  openAppSettings: () => tryAsync(Linking.openSettings, 'linkFailed'),
  shareText: (text) =>
    tryAsync(async () => void (await Share.share({ message: text })), 'shareFailed'),
};
