import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from '../i18n/TranslationProvider';
import { IconButton } from '../ui';

interface PeriodStepperProps {
  unit: 'week' | 'month' | 'period';
  kind?: 'plain' | 'outlined';
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (offset: -1 | 1) => void;
}

export function PeriodStepper({
  unit,
  kind,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        kind={kind}
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        kind={kind}
        icon={ChevronRight}
        label={t(`common.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </>
  );
}
