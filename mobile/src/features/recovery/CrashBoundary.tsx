import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { RecoveryScreen } from './RecoveryScreen';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <RecoveryScreen
      icon={TriangleAlert}
      title={t('recovery.crash.title')}
      message={t('recovery.crash.message')}
      action={{ label: t('recovery.crash.action'), onPress: resetErrorBoundary }}
    />
  );
}

export function CrashBoundary({
  onRecover,
  children,
}: {
  onRecover?: () => void;
  children: ReactNode;
}) {
  const { hideSplash } = useServices();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplash} onReset={onRecover}>
      {children}
    </ErrorBoundary>
  );
}
