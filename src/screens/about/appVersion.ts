/** A test keeps this equal to the version in package.json, which stays out of the bundle. */
export const APP_VERSION = '1.0.0';
