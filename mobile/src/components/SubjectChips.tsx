import type { Subject } from '@tsumoru/schema';
import { Chip } from '../ui';

interface SubjectChipsProps {
  subjects: readonly Subject[];
  selectedId: string | undefined;
  onSelect: (subjectId: string) => void;
  /** Adds a first chip with this label, which selects the empty string. */
  allLabel?: string;
}

export function SubjectChips({ subjects, selectedId, onSelect, allLabel }: SubjectChipsProps) {
  return (
    <>
      {allLabel !== undefined && (
        <Chip label={allLabel} isSelected={!selectedId} onPress={() => onSelect('')} />
      )}
      {subjects.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          color={color}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
}
