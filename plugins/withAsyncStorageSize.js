const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises Android's 6 MB limit, which a large pantry or an import would exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    gradleConfig.modResults = [...otherProperties, SIZE_PROPERTY];
    return gradleConfig;
  });
};
