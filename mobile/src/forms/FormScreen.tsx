import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/TranslationProvider';
import { Button, KeyboardScreen, Row, ScreenHeader } from '../ui';
import { DeleteButton } from './DeleteButton';

interface FormScreenProps {
  title: string;
  onSave: () => void;
  /** Omitted for a record that does not exist yet. */
  onDelete?: () => Promise<void>;
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/** The layout of every form that adds or edits a record. */
export function FormScreen({
  title,
  onSave,
  onDelete,
  secondaryButton,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();
  const deleteButton = onDelete && <DeleteButton onDelete={onDelete} />;
  return (
    <KeyboardScreen
      header={<ScreenHeader title={title} exit="close" action={deleteButton} />}
      footer={
        <Row align="stretch">
          {secondaryButton}
          <Button fill label={t('common.save')} onPress={onSave} />
        </Row>
      }
    >
      {children}
    </KeyboardScreen>
  );
}
