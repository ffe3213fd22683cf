import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';

import { REPEATED_TAP_MS } from '../repeatedTap';
import type { ExportStatus } from './exportStore';

interface ExportActionsProps {
  statusKind: ExportStatus['kind'];
  exportTitle: string;
  canExport: boolean;
  onExport(): void;
  onCancel(): void;
  onShare(): void;
  onDone(): void;
}

/**
 * Export, Cancel and Done replace one another under the same finger, so after a tap they are
 * disabled briefly: a double tap on Export must not cancel it.
 */
export function ExportActions({ statusKind, ...props }: ExportActionsProps) {
  const [isSuspended, setIsSuspended] = useState(false);

  useEffect(() => {
    if (!isSuspended) return;
    const timer = setTimeout(() => setIsSuspended(false), REPEATED_TAP_MS);
    return () => clearTimeout(timer);
  }, [isSuspended]);

  function getPressProps(action: () => void, isAvailable = true) {
    return {
      isDisabled: isSuspended || !isAvailable,
      onPress() {
        setIsSuspended(true);
        action();
      },
    };
  }

  const isFinished = statusKind === 'ready' || statusKind === 'kept';
  const isRetry = statusKind === 'failed';
  // The first button keeps its identity, and so a screen reader's focus, through every status.
  return (
    <ButtonRow>
      {statusKind === 'running' ? (
        <Button title="Cancel" variant="secondary" {...getPressProps(props.onCancel)} />
      ) : isFinished ? (
        <Button title="Done" variant="secondary" {...getPressProps(props.onDone)} />
      ) : (
        <Button
          title={isRetry ? 'Try again' : props.exportTitle}
          icon={isRetry ? RotateCw : Share}
          {...getPressProps(props.onExport, props.canExport)}
        />
      )}
      {statusKind === 'ready' && (
        <Button title="Share" icon={Share} {...getPressProps(props.onShare)} />
      )}
    </ButtonRow>
  );
}
