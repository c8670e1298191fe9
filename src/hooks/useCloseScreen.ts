import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

/** Returns a function that removes this screen from the stack, even when another one covers it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === key)) {
      navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key });
    }
  }, [navigation, key]);
}

/** Closes a screen whose record was deleted. The screen renders null meanwhile. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (isMissing) closeScreen();
  }, [isMissing, closeScreen]);
}
