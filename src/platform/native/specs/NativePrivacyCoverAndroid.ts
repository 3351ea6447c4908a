import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** React Native's codegen derives the superclass of PrivacyCoverModule.kt from this file. */
export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PrivacyCoverAndroid');
