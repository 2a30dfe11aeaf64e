import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <AppText role="heading" variant="caption" weight="semibold" color="textMuted" style={tw`pb-2 pt-5`}>
        {title}
      </AppText>
      <Card style={tw`px-3.5 py-1.5`}>{children}</Card>
    </>
  );
}
