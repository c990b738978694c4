import { registerRootComponent } from 'expo';

import { createServices } from '@/bootstrap/create-services';
import { createExpoDevices } from '@/core/devices/expo/create-expo-devices';
import { createHttpTimetableSource } from '@/features/transit-data/data/http-timetable-source';
import { Root } from '@/root';

// app.config.ts fails a release build in which this setting is not an https address.
const timetableSource = createHttpTimetableSource(process.env.EXPO_PUBLIC_DATA_URL ?? '');
const services = createServices(createExpoDevices(timetableSource));

registerRootComponent(() => <Root services={services} />);
