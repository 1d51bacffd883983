import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Option {
  value: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface OptionSheetProps {
  title: string;
  options: Option[];
  selectedValue?: string;
  onSelect: (value: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps) {
  function handleSelect(value: string) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={value === selectedValue && <Icon icon={Check} tone="brand" />}
            onPress={() => handleSelect(value)}
            {...rowProps}
          />
        ))}
      </View>
      {footer}
    </Sheet>
  );
}
