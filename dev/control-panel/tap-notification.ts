import type { FakeDevices } from '../fakes/create-fake-devices';

/** As on a phone, the tap also brings the app to the foreground. */
export function tapNotification({ lifecycle, notifications }: FakeDevices, id: string): void {
  lifecycle.setActive(true);
  notifications.tap(id);
}
