import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Hardware keyboard shortcuts, over `UIKeyCommand` and `Activity.onKeyShortcut`. */
export interface Spec extends TurboModule {
  /** Emitted for Command-N on iOS and Ctrl-N on Android. */
  readonly onCaptureCommand: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TendrilKeyCommands');
