import type { ReactNode } from 'react';

import { useVoiceOverAnnouncement } from '@/components/feedback/useVoiceOverAnnouncement';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';

export interface FieldProps {
  label: string;
  /** Muted text opposite the label, such as a character count. */
  detail?: string;
  hint?: string;
  error?: string;
  /** Share of the width in a row of fields. */
  flex?: number;
  children: ReactNode;
}

/** A label above any input, with its error or hint below. */
export function Field({ label, detail, hint, error, flex, children }: FieldProps) {
  useVoiceOverAnnouncement(error);
  return (
    <Column gap="sm" flex={flex}>
      <Row justify="space-between" isWrapping>
        <AppText variant="bodySmall" weight="bold" color="textSecondary">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </Row>
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          weight="semibold"
          color="dangerText"
        >
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
