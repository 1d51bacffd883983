import { MIN_TOUCH_SIZE, radii, spacing } from '@tsumoru/theme';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Field } from './Field';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.segment}
        >
          {value === selectedValue && <View style={styles.thumb} />}
          <Text
            variant={values.length > 2 ? 'label' : 'bodyBold'}
            tone={value === selectedValue ? 'text' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A segmented control with its label shown above it. */
export function SegmentedField<Value extends string>(props: SegmentedControlProps<Value>) {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.well },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  thumb: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.field - spacing.xs,
    backgroundColor: colors.raised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
