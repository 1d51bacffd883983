import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';

/** Opens the timer when its notification is pressed, or when a confirmation is due. */
export function useTimerNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const isConfirming = useAppState((state) => state.timer?.isConfirming ?? false);

  useEffect(
    () =>
      notifications.onPress((channelId) => {
        if (channelId !== 'reminder') navigation.navigate('Timer', undefined, { pop: true });
      }),
    [navigation, notifications],
  );

  useEffect(() => {
    // Only from the tabs: a form that the student is typing in must not be covered.
    if (isConfirming && navigation.isFocused()) navigation.navigate('Timer');
  }, [isConfirming, navigation]);
}
