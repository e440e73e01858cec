import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isGuarded`, the screen closes only if `requestLeave()` resolves to a truthy value. */
export function useLeaveGuard(isGuarded, requestLeave) {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await requestLeave()) {
      navigation.dispatch(data.action);
    }
  });
}
