/**
 * react-native-fs and react-native-nitro-sqlite resolve this name against the
 * same directory: `Documents` on iOS and `Context.getFilesDir()` on Android.
 * An `RNNitroSQLite_*` key in Info.plist would move the database out of it.
 */
export const PRIVATE_DIRECTORY_NAME = 'private';
