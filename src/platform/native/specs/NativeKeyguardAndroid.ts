import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** React Native's codegen derives the superclass of KeyguardModule.kt from this file. */
export interface Spec extends TurboModule {
  /** Returns whether the device has a PIN, pattern or password. */
  isDeviceSecure(): boolean;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('KeyguardAndroid');
