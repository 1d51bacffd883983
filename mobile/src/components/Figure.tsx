import { Column, Text } from '../ui';

interface FigureProps {
  label: string;
  value: string;
  /** Follows the value in smaller type. */
  unit?: string;
  caption?: string;
  size?: 'heading' | 'title';
  align?: 'center';
  testID?: string;
}

/** A labelled number. */
export function Figure({
  label,
  value,
  unit,
  caption,
  size = 'heading',
  align,
  testID,
}: FigureProps) {
  return (
    <Column fill gap="xxs" align={align} testID={testID}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant={size}>
        {value}
        {unit !== undefined && <Text variant="figureUnit" tone="muted">{` ${unit}`}</Text>}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </Column>
  );
}
