module.exports = {
  dependencies: {
    // Only the iOS widget uses it, and its Gradle file breaks the Android build.
    'react-native-shared-group-preferences': { platforms: { android: null } },
  },
};
