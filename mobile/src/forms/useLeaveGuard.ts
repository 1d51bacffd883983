import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { confirmAction } from '../ui';

function confirmDiscardChanges(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discardChangesTitle'),
    message: i18n.t('common.discardChangesMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

/**
 * Asks before a changed form is left. Returns `finishForm`, which runs `commit` and closes the
 * screen without asking. Only its first call has an effect, so a double tap commits once.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishedRef.current) return navigation.dispatch(data.action);
    void confirmDiscardChanges().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function finishForm(commit: () => void): void {
    if (isFinishedRef.current) return;
    commit();
    isFinishedRef.current = true;
    navigation.goBack();
  };
}
