const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    do {
      var documentDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the document directory from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes the iOS document directory, which contains customers' photos and signatures, from iCloud
 * and computer backups. It is set at every launch, because file operations can reset it.
 * AsyncStorage excludes its own directory.
 */
module.exports = function withoutDocumentBackup(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'lineset-document-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
