import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { BrandMark } from '../rings/BrandMark';
import { createThemedStyles } from '@/theme/theme';

interface FullScreenMessageProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function FullScreenMessage(props: FullScreenMessageProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustration={<BrandMark size={128} />} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
