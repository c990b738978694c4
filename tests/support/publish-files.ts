import type { PublishedFiles } from '@dev/data-server/published-files';
import type { FakeDevices } from '@dev/fakes/create-fake-devices';

export function publishFiles({ timetableSource }: FakeDevices, files: PublishedFiles): void {
  timetableSource.setResponse('timetable.json', files['timetable.json']);
  timetableSource.setResponse('rules.json', files['rules.json']);
}
