import { getProfile } from '@tsumoru/domain/data';
import { spacing } from '@tsumoru/theme';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../components/DateTimeField';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { requestNotificationPermission } from '../../store/actions/notifications';
import { updateProfile } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { ListCard, showToast, SwitchRow } from '../../ui';

export function ReminderSection() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { notifications } = useServices();
  const { reminderOn, reminderTime } = useAppState(getProfile);
  const isPermitted = useAppState((state) => state.notificationAccess?.permission === 'granted');
  const isOn = reminderOn && isPermitted;

  async function toggleReminder() {
    if (isOn || (await requestNotificationPermission(store, notifications))) {
      updateProfile(store, { reminderOn: !isOn });
    } else {
      showToast({ kind: 'info', message: t('settings.reminderNeedsPermission') });
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon={Bell}
        title={t('settings.reminder')}
        subtitle={t('settings.reminderHint')}
        isOn={isOn}
        onPress={() => void toggleReminder()}
      />
      {isOn && (
        <View style={styles.timeField}>
          <DateTimeField
            mode="time"
            label={t('settings.reminderTime')}
            value={reminderTime}
            onChange={(value) => updateProfile(store, { reminderTime: value })}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  timeField: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
