import { useNavigation } from "@react-navigation/native";

/**
 * Returns `closeScreen()`, for use after a request. If the user has left the screen in the meantime it does nothing,
 * where `goBack` would close the screen that they are on now.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
