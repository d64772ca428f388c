import { Platform } from 'react-native';

// Several device libraries throw when a browser imports them, so each target loads only its own entry.
if (Platform.OS === 'web') require('./preview/main');
else require('./phone/main');
