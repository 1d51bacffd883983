import { DEFAULT_PROFILE } from '@tsumoru/domain/data';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { requestNotificationPermission } from '../../store/actions/notifications';
import { useAppStore } from '../../store/StoreContext';
import { Button, Card, Column, IconTile, Logo, Row, Text } from '../../ui';
import { OnboardingStep } from './OnboardingStep';

const EXAMPLES = ['workEnd', 'reminder'] as const;

interface NotificationsStepProps {
  onBack: () => void;
  onFinish: (isReminderOn: boolean) => void;
}

export function NotificationsStep({ onBack, onFinish }: NotificationsStepProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { notifications } = useServices();

  return (
    <OnboardingStep
      stepNumber={3}
      illustration={<IconTile icon={Bell} size={72} />}
      title={t('onboarding.notificationsTitle')}
      message={t('onboarding.notificationsMessage', { time: DEFAULT_PROFILE.reminderTime })}
      onBack={onBack}
      footer={
        <>
          <Button
            label={t('onboarding.allowNotifications')}
            onPress={() => void requestNotificationPermission(store, notifications).then(onFinish)}
          />
          <Button
            kind="link"
            size="medium"
            label={t('onboarding.skip')}
            onPress={() => onFinish(false)}
          />
        </>
      }
    >
      {EXAMPLES.map((example) => (
        <Card key={example}>
          <Row gap="md">
            <Logo size={40} />
            <Column fill>
              <Text variant="bodyBold">{t(`notifications.${example}.title`)}</Text>
              <Text variant="caption" tone="muted">
                {t(`notifications.${example}.body`, {
                  minutes: DEFAULT_PROFILE.timerSettings.short,
                })}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </OnboardingStep>
  );
}
