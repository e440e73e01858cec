import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the current screen once, however often it is tapped. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
