import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Move from 'lucide-react-native/icons/move';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { closePaywall, PLUS_FEATURES, usePaywall } from '../../components/paywallStore';
import { PlusNotice } from '../../components/PlusNotice';
import { useTranslation } from '../../i18n/TranslationProvider';
import { selectIsPlus } from '../../store/state';
import { useAppState } from '../../store/StoreContext';
import { Column, IconButton, IconTile, Logo, Row, Sheet, Text } from '../../ui';
import { PurchaseOptions } from './PurchaseOptions';

const FEATURE_ICONS = {
  copyWeek: Copy,
  repeat: Repeat,
  drag: Move,
  backup: CloudUpload,
  noAds: EyeOff,
};

export function Paywall() {
  const { t } = useTranslation();
  const { isOpen, triedFeature } = usePaywall();
  const isPlus = useAppState(selectIsPlus);
  if (!isOpen || isPlus) return null;

  const features = new Set(triedFeature ? [triedFeature, ...PLUS_FEATURES] : PLUS_FEATURES);
  return (
    <Sheet label={t('plus.name')} onClose={closePaywall}>
      <Row gap="md">
        <Logo size={52} />
        <Column fill>
          <Text role="heading" variant="title">
            {t('plus.name')}
          </Text>
          <Text variant="caption" tone="muted">
            {t('plus.tagline')}
          </Text>
        </Column>
        <IconButton kind="plain" icon={X} label={t('common.close')} onPress={closePaywall} />
      </Row>
      <PlusNotice />
      <Column gap="sm" testID="plus-features">
        {[...features].map((feature) => (
          <Row key={feature} gap="md">
            <IconTile icon={FEATURE_ICONS[feature]} size={34} />
            <Text variant={feature === triedFeature ? 'bodyBold' : 'body'} fill>
              {t(`plus.feature.${feature}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <PurchaseOptions />
    </Sheet>
  );
}
