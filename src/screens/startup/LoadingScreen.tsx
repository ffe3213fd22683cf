import { View } from 'react-native';

import { BrandMark } from '@/components/rings/BrandMark';
import { createThemedStyles } from '@/theme/theme';

export function LoadingScreen() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={useStyles().screen}>
      <BrandMark size={128} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
