import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';

import { LicenseSheet } from './LicenseSheet';

export function AboutCard() {
  const [areLicensesOpen, setAreLicensesOpen] = useState(false);
  return (
    <Card title="About" icon={Info}>
      <SettingRow title="Overpulse">
        <AppText variant="detail" color="textSecondary">
          Version {Constants.expoConfig?.version}
        </AppText>
      </SettingRow>
      <Divider />
      <SettingRow
        title="Privacy"
        description="No account, no advertising and no tracking. Overpulse works offline and collects nothing. It sends your work nowhere unless you share a file."
      />
      <Divider />
      <SettingRow title="Open-source licences" onPress={() => setAreLicensesOpen(true)}>
        <Icon icon={ChevronRight} size={20} color="textSecondary" />
      </SettingRow>
      <LicenseSheet isOpen={areLicensesOpen} onClose={() => setAreLicensesOpen(false)} />
    </Card>
  );
}
