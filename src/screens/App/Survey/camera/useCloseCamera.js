import { useNavigation } from '@react-navigation/native';

/** The function checks focus, because a save can resolve after the technician has navigated away. */
export function useCloseCamera() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
