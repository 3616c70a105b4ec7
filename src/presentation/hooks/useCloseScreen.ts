import { useNavigation } from '@react-navigation/native';
import { showSnackbar } from '../store/feedback.store';

/** Returns the function that confirms a save and goes back, unless the user has already left. */
export function useCloseScreen(): (message: string) => void {
  const navigation = useNavigation();
  return message => {
    if (navigation.isFocused()) navigation.goBack();
    showSnackbar(message);
  };
}
