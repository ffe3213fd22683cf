import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollColumn } from '@/components/layout/ScrollColumn';

import type { LearnScreenProps } from '../routes';
import { PracticeList } from './PracticeList';

export function PracticeScreen({ navigation }: LearnScreenProps<'Practice'>) {
  return (
    <>
      <ScreenHeader title="Practice" onBack={navigation.goBack} />
      <ScrollColumn>
        <PracticeList />
      </ScrollColumn>
    </>
  );
}
