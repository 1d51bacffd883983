import { MIN_TOUCH_SIZE, radii, subjectColors } from '@tsumoru/theme';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Field, Icon, Row, Touchable } from '../../ui';

const COLOR_NAMES = Object.keys(subjectColors) as (keyof typeof subjectColors)[];

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <Field label={t('subjects.color')}>
      <Row role="radiogroup" aria-label={t('subjects.color')} wrap>
        {COLOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`subjects.colorName.${name}`)}
            aria-checked={subjectColors[name] === value}
            onPress={() => onChange(subjectColors[name])}
            style={[styles.swatch, { backgroundColor: subjectColors[name] }]}
          >
            {subjectColors[name] === value && <Icon icon={Check} tone="card" />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '17%',
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
