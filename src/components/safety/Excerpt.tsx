import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

/** Quotes the content that a sheet is about, because the sheet may cover it. */
export function Excerpt({ text }: { text: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText color="textSecondary" numberOfLines={2} style={tw`border-l-2 border-meetup pl-3`}>
      {text}
    </AppText>
  );
}
