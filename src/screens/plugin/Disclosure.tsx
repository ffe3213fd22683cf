import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { SectionTitle } from '@/components/layout/SectionTitle';

interface DisclosureProps {
  title: string;
  icon: LucideIcon;
  /** The current value, shown beside the chevron. */
  summary?: string;
  children: ReactNode;
}

/** A section of a card that opens in place. Its content is mounted only while open. */
export function Disclosure({ title, icon, summary, children }: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Touchable
        label={`${isOpen ? 'Hide' : 'Show'} ${title}`}
        hint={summary}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <SectionTitle
          title={title}
          icon={icon}
          accessory={
            <>
              <AppText
                variant="detail"
                color="textSecondary"
                numberOfLines={1}
                style={styles.summary}
              >
                {summary}
              </AppText>
              <Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} />
            </>
          }
        />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE + 4, justifyContent: 'center' },
  summary: { maxWidth: '42%' },
  content: { gap: SPACING.gap, paddingBottom: SPACING.screen },
});
