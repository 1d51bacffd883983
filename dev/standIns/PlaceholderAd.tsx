import { radii } from '@tsumoru/theme';
import { View } from 'react-native';
import { createThemedStyles, Text } from '../../mobile/src/ui';

export function PlaceholderAd() {
  return (
    <View testID="ad-banner" style={useStyles().banner}>
      <Text variant="caption" tone="muted">
        Advertisement
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.well,
  },
}));
