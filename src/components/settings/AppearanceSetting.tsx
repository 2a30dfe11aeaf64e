import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferencesStore } from '../../store/preferences';
import { OptionGrid, OptionTile } from '../ui/OptionTile';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const APPEARANCES = ['light', 'dark', 'system'] as const;
const APPEARANCE_ICONS = { light: Sun, dark: Moon, system: SunMoon };

export function AppearanceSetting(): ReactElement {
  const { t } = useTranslation();
  const selectedAppearance = usePreferencesStore((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('account.settings.appearance.title');
  return (
    <>
      <ListRow
        icon={APPEARANCE_ICONS[selectedAppearance]}
        title={title}
        subtitle={t(`account.settings.appearance.${selectedAppearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionGrid label={title}>
          {APPEARANCES.map((appearance) => (
            <OptionTile
              key={appearance}
              label={t(`account.settings.appearance.${appearance}`)}
              isSelected={appearance === selectedAppearance}
              onPress={() => {
                usePreferencesStore.setState({ appearance });
                setIsOpen(false);
              }}
              leading={<IconTile icon={APPEARANCE_ICONS[appearance]} />}
            />
          ))}
        </OptionGrid>
      </Sheet>
    </>
  );
}
