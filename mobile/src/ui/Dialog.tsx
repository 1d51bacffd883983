import { radii, spacing } from '@tsumoru/theme';
import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { Button } from './Button';
import { useDialogQueue } from './dialogStore';
import { Column, Row } from './layout';
import { MotionView, useMotionStyle } from './motion';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface DialogFrameProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

/** Open while mounted. */
function DialogFrame({ title, onCancel, children }: DialogFrameProps) {
  const styles = useStyles();
  return (
    // No native animation: iOS drops a modal that is presented while another is still dismissing.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.scrimContent} bounces={false}>
        <MotionView style={[styles.dialog, useMotionStyle('rise')]}>
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {children}
        </MotionView>
      </ScrollView>
    </Modal>
  );
}

/** A dialog with Cancel and Done around a picker. Open while mounted. */
export function PickerDialog({
  title,
  onDone,
  onCancel,
  children,
}: DialogFrameProps & { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <DialogFrame title={title} onCancel={onCancel}>
      {children}
      <Row>
        <Button fill kind="neutral" label={t('common.cancel')} onPress={onCancel} />
        <Button fill label={t('common.done')} onPress={onDone} />
      </Row>
    </DialogFrame>
  );
}

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogQueue((state) => state.dialogs[0]);
  if (!dialog) return null;

  const { title, message, choices, cancelLabel = t('common.cancel'), close } = dialog;
  const cancelButton = <Button fill kind="neutral" label={cancelLabel} onPress={() => close()} />;
  const choiceButtons = choices.map(({ value, label, kind = 'tinted' }, index) => (
    <Button key={value} fill kind={kind} label={label} onPress={() => close(index)} />
  ));

  return (
    <DialogFrame title={title} onCancel={() => close()}>
      {message !== undefined && <Text tone="muted">{message}</Text>}
      {choices.length > 1 ? (
        <Column gap="sm">
          {choiceButtons}
          {cancelButton}
        </Column>
      ) : (
        <Row wrap>
          {cancelButton}
          {choiceButtons}
        </Row>
      )}
    </DialogFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  scrimContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
}));
