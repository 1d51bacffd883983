import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves a detail screen whose record was deleted, in its edit form or on another phone. */
export function useCloseWhenMissing(record: object | undefined): void {
  const navigation = useNavigation();
  const isMissing = record === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isMissing) navigation.goBack();
    }, [isMissing, navigation]),
  );
}
