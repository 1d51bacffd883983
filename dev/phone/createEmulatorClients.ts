import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { FirebaseClients } from '../../mobile/src/services/firebase/initializeFirebase';
import { initializePhoneFirebase } from '../../mobile/src/services/phone/initializePhoneFirebase';
import { connectEmulators, EMULATOR_OPTIONS } from '../standIns/emulators';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The emulators run on the computer that served the bundle. */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return new URL(sourceCode.getConstants().scriptURL).hostname;
}

export function createEmulatorClients(): FirebaseClients {
  return connectEmulators(initializePhoneFirebase(EMULATOR_OPTIONS), getMetroHost());
}
