// First, as Fast Refresh requires in a browser.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each side imports modules that throw on the other platform, so only one may be evaluated. A
// dynamic `import()` would be too late for a phone, whose background tasks must be defined at once.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browser/browser-entry');
else require('./phone/phone-entry');
