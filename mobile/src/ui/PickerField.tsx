import { spacing } from '@tsumoru/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: ReactNode;
  accessory?: ReactNode;
  /** A control beside the frame. */
  trailing?: ReactNode;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  accessory,
  trailing,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Row>
        <View style={[fieldStyles.frame, error !== undefined && fieldStyles.invalidFrame]}>
          <Touchable
            aria-label={`${label}: ${valueText ?? placeholder}`}
            onPress={handlePress}
            style={[fieldStyles.content, styles.button]}
          >
            {icon}
            <Text fill numberOfLines={1} tone={valueText ? 'text' : 'muted'}>
              {valueText ?? placeholder}
            </Text>
            {accessory}
          </Touchable>
          {onClear && valueText !== undefined && (
            <IconButton
              kind="plain"
              icon={X}
              label={t('common.clear', { label })}
              onPress={onClear}
            />
          )}
        </View>
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
