import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';

const COLLAPSIBLE_LENGTH = 480;
const COLLAPSED_LINE_COUNT = 6;

export function AboutSection({
  event: { description, descriptionLanguage, source },
}: {
  event: EventDetail;
}): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description || !descriptionLanguage) return null;

  const isCollapsible = description.length > COLLAPSIBLE_LENGTH;
  // A meetup's language is that of its host's app, which may differ from the text's.
  const isForeign = source === 'listed' && descriptionLanguage !== i18n.language;
  return (
    <>
      <SectionHeader
        title={t('event.about')}
        note={isForeign ? t(`event.shownIn.${descriptionLanguage}`) : undefined}
      />
      <AppText
        selectable
        color="textSecondary"
        accessibilityLanguage={descriptionLanguage}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </AppText>
      {isCollapsible && (
        <Button
          label={t(isExpanded ? 'event.readLess' : 'event.readMore')}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={tw`self-start px-0`}
        />
      )}
    </>
  );
}
