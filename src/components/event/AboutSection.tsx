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
  event: { description, descriptionLanguage },
}: {
  event: EventDetail;
}): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description || !descriptionLanguage) return null;

  const isCollapsible = description.length > COLLAPSIBLE_LENGTH;
  return (
    <>
      <SectionHeader
        title={t('event.about')}
        note={descriptionLanguage === i18n.language ? undefined : t(`event.shownIn.${descriptionLanguage}`)}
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
