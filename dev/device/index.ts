import { createNativeServices } from '../../src/platform/createNativeServices';
import { createAuthPersistence } from '../../src/services/backend/authPersistence';
import { startApp } from '../../src/startApp';
import { createEmulatorClients, EMULATOR_APP_CONFIG } from '../emulators/clientConfig';

const platform = createNativeServices({ reportError: console.error, reportFailure: console.warn });
const firebase = createEmulatorClients(createAuthPersistence(platform.secureStorage));

startApp({ config: EMULATOR_APP_CONFIG, platform, firebase });
