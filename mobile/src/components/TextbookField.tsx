import { useNavigation } from '@react-navigation/native';
import { findRow } from '@tsumoru/domain/table';
import { getNextPage, isFinished, listTextbooks } from '@tsumoru/domain/textbooks';
import type { Textbook } from '@tsumoru/schema';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/TranslationProvider';
import { useAppState, useStateFields } from '../store/StoreContext';
import { Button, Icon, OptionSheet, PickerField, Text, type Option } from '../ui';
import { TextbookCover } from './TextbookCover';
import { formatProgress, formatTextbookTitle } from './textbookText';
import { useSubjectLookup } from './useSubjectLookup';

interface TextbookValues {
  subjectId: string;
  textbookId: string;
}

export function useTextbook(textbookId: string | undefined): Textbook | undefined {
  return useAppState((state) => findRow(state.textbooks, textbookId));
}

interface TextbookSheetProps {
  subjectId: string;
  selectedId: string;
  onSelect: (textbook: Textbook | undefined) => void;
  onClose: () => void;
}

function TextbookSheet({ subjectId, selectedId, onSelect, onClose }: TextbookSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const data = useStateFields('textbooks', 'subjects');

  // Unfinished textbooks come first, and among them those of the selected subject.
  const getRank = (book: Textbook) =>
    (isFinished(book) ? 2 : 0) + (book.subjectId === subjectId ? 0 : 1);
  const options: Option[] = listTextbooks(data)
    .filter((book) => book.id === selectedId || !findRow(data.subjects, book.subjectId)?.archived)
    .sort((left, right) => getRank(left) - getRank(right))
    .map((book) => ({
      value: book.id,
      title: formatTextbookTitle(book),
      subtitle: joinDetails(getSubject(book.subjectId).name, formatProgress(book)),
      leading: <TextbookCover subjectId={book.subjectId} height={40} />,
    }));

  function addTextbook() {
    onClose();
    navigation.navigate('TextbookForm', { subjectId });
  }

  return (
    <OptionSheet
      title={t('activity.textbook')}
      options={[{ value: '', title: t('activity.noTextbook') }, ...options]}
      selectedValue={selectedId}
      onSelect={(textbookId) => onSelect(findRow(data.textbooks, textbookId))}
      onClose={onClose}
      footer={<Button kind="tinted" icon={Plus} label={t('textbooks.add')} onPress={addTextbook} />}
    />
  );
}

interface TextbookFieldProps {
  onChange?: (textbook: Textbook | undefined) => void;
  showsNextPage?: boolean;
}

/** Edits `textbookId` of the surrounding form. */
export function TextbookField({ onChange, showsNextPage }: TextbookFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TextbookValues>({ name: 'textbookId' });
  const subjectId = useWatch<TextbookValues, 'subjectId'>({ name: 'subjectId' });
  const textbook = useTextbook(field.value);
  const nextPage = showsNextPage && textbook ? getNextPage(textbook) : undefined;
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selected: Textbook | undefined) {
    if (selected?.id === textbook?.id) return;
    field.onChange(selected?.id ?? '');
    onChange?.(selected);
  }

  return (
    <>
      <PickerField
        label={t('activity.textbook')}
        valueText={textbook && formatTextbookTitle(textbook)}
        placeholder={t('activity.noTextbook')}
        error={fieldState.error?.message}
        icon={textbook && <TextbookCover subjectId={textbook.subjectId} height={28} />}
        accessory={
          <>
            {textbook && nextPage !== undefined && (
              <Text variant="caption" tone="muted">
                {t(`units.${textbook.unit}.next`, { page: nextPage })}
              </Text>
            )}
            <Icon icon={ChevronDown} size={18} />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextbookSheet
          subjectId={subjectId}
          selectedId={field.value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
