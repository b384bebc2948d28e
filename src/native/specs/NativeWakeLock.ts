import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** A partial wake lock, implemented by WakeLockModule.kt. Both methods are idempotent. */
export interface Spec extends TurboModule {
  acquire(): void;
  release(): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('WakeLock');
