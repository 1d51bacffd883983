import { spacing, typography } from '@tsumoru/theme';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'defaultValue' | 'maxLength' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  /** A unit shown inside the frame. */
  suffix?: string;
  isProminent?: boolean;
  /** Marks the frame on error but leaves showing the message to the caller. */
  hidesMessage?: boolean;
  /** Controls beside the frame. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * A controlled `value` breaks Japanese conversion on iOS, so the native input is uncontrolled and
 * is remounted when `value` changes to something that the student did not type.
 */
function useUncontrolledText(value: string) {
  // A new text colour or size makes the native input show `defaultValue` again, so it remounts too.
  const textStyleKey = `${useColors().text}/${useWindowDimensions().fontScale}`;
  const [initial, setInitial] = useState({ text: value, textStyleKey, revision: 0 });
  const [typedText, setTypedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const wasValueReplaced = value !== previousValue && value !== typedText;
  if (value !== previousValue) setPreviousValue(value);
  if (wasValueReplaced || textStyleKey !== initial.textStyleKey) {
    setTypedText(value);
    setInitial({ text: value, textStyleKey, revision: initial.revision + 1 });
  }
  return { initial, setTypedText };
}

export function TextField({
  label,
  error,
  warning,
  hint,
  value,
  onChangeText,
  suffix,
  isProminent,
  hidesMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { initial, setTypedText } = useUncontrolledText(value);
  // A remounted input loses focus without a blur event, so focus is tracked per revision.
  const [focusedRevision, setFocusedRevision] = useState<number>();

  function handleChangeText(text: string) {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <Field label={label} error={hidesMessage ? undefined : error} warning={warning} hint={hint}>
      <Row>
        {leading}
        <View
          style={[
            fieldStyles.frame,
            focusedRevision === initial.revision && fieldStyles.focusedFrame,
            error !== undefined && fieldStyles.invalidFrame,
          ]}
        >
          <TextInput
            key={initial.revision}
            aria-label={label}
            aria-invalid={error !== undefined}
            accessibilityHint={error}
            defaultValue={initial.text}
            onChangeText={handleChangeText}
            onFocus={() => setFocusedRevision(initial.revision)}
            onBlur={() => setFocusedRevision(undefined)}
            placeholderTextColor={colors.muted}
            cursorColor={colors.brand}
            // iOS adds this button above a number pad, and labels it in English by default.
            inputAccessoryViewButtonLabel={t(
              inputProps.returnKeyType === 'next' ? 'common.nextField' : 'common.done',
            )}
            maxFontSizeMultiplier={1.5}
            style={[
              fieldStyles.content,
              styles.input,
              isProminent && styles.prominent,
              inputProps.multiline && styles.multiline,
            ]}
            {...inputProps}
          />
          {suffix !== undefined && (
            <Text variant="caption" tone="muted" style={styles.suffix}>
              {suffix}
            </Text>
          )}
        </View>
        {trailing}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { fontSize: typography.body.fontSize, color: colors.text },
  prominent: { fontSize: typography.title.fontSize, fontWeight: '700', textAlign: 'center' },
  multiline: { minHeight: 68, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md, flexShrink: 0 },
}));
