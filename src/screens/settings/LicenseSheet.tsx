import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import licenseGroups from '@/assets/licenses.json';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Divider } from '@/components/layout/Divider';
import { SettingRow } from '@/components/layout/SettingRow';
import { SPACING } from '@/constants/tokens';
import { Sheet } from '@/modals/Sheet';

import type { LicenseGroup } from './licenseGroup';

export function LicenseSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  return (
    <Sheet
      isOpen={isOpen}
      title="Open-source licences"
      icon={Scale}
      layout="tall"
      onClose={onClose}
    >
      <View>
        {licenseGroups.map((group, index) => (
          <LicenseEntry key={index} {...group} />
        ))}
      </View>
    </Sheet>
  );
}

function LicenseEntry({ licenseName, components, terms }: LicenseGroup) {
  const [isExpanded, setIsExpanded] = useState(false);
  const otherCount = components.length - 1;
  const title = `${components[0]?.name}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
  const credits = components.map(({ name, copyright }) => `${name}\n${copyright}`.trim());
  return (
    <View style={styles.entry}>
      <Divider />
      <SettingRow
        title={title}
        description={licenseName}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} color="textSecondary" />
      </SettingRow>
      {isExpanded && (
        <AppText variant="caption" color="textSecondary">
          {[...credits, terms].join('\n\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
