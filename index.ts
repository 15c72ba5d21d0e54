import { createSentryCrashReporter } from './src/platform/crashReporter';
import { createNativeServices } from './src/platform/createNativeServices';
import { readAppConfig, readSentryDsn } from './src/platform/environment';
import { createAuthPersistence } from './src/services/backend/authPersistence';
import { createFirebaseClients } from './src/services/backend/firebaseClients';
import { startApp } from './src/startApp';

const config = readAppConfig();
const platform = createNativeServices(createSentryCrashReporter(readSentryDsn()));
const persistence = createAuthPersistence(platform.secureStorage);

startApp({ config, platform, firebase: createFirebaseClients(config.firebase, persistence) });
