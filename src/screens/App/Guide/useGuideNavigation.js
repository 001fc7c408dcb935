import { useNavigation, useRoute } from '@react-navigation/native';

/** Returns the guide's navigation actions. Each passes on the step that the reader came from. */
export function useGuideNavigation() {
  const navigation = useNavigation();
  const { installId, deviceId, stepId } = useRoute().params ?? {};
  const target = { installId, deviceId, stepId };

  return {
    target,
    openSection: (sectionId, passageIndex) =>
      navigation.push('GuideSection', { ...target, sectionId, passageIndex }),
    replaceSection: (sectionId) => navigation.replace('GuideSection', { ...target, sectionId }),
    openSearch: () => navigation.push('Guide', { ...target, isSearchFocused: true }),
    returnToStep: () => navigation.popTo('Survey', target),
  };
}
