import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '@tsumoru/schema';
import { useTranslation } from '../../i18n/TranslationProvider';
import { updatePreferences } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Card, SectionHeader, SegmentedField } from '../../ui';

export function DisplaySection() {
  const { t } = useTranslation();
  const store = useAppStore();
  const preferences = useAppState((state) => state.preferences);

  return (
    <>
      <SectionHeader title={t('settings.display')} />
      <Card>
        <SegmentedField
          label={t('settings.language')}
          values={LANGUAGE_SETTINGS}
          selectedValue={preferences.language}
          getLabel={(value) => t(`settings.option.${value}`)}
          onSelect={(language) => updatePreferences(store, { language })}
        />
        <SegmentedField
          label={t('settings.appearance')}
          values={APPEARANCE_SETTINGS}
          selectedValue={preferences.appearance}
          getLabel={(value) => t(`settings.option.${value}`)}
          onSelect={(appearance) => updatePreferences(store, { appearance })}
        />
      </Card>
    </>
  );
}
