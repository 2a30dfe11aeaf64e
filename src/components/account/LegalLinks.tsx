import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LegalDocument } from '../../api/generated';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export function LegalLinks({ documents }: { documents: LegalDocument[] }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-x-4`}>
      {documents.map((document) => (
        <Touchable
          key={document}
          role="link"
          label={t(`account.legal.${document}`)}
          onPress={() => openLegalPage(document)}
          style={tw`min-h-11 justify-center`}
        >
          <AppText variant="caption" color="textMuted" style={tw`underline`}>
            {t(`account.legal.${document}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
