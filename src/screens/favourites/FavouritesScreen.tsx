import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { FavouriteList } from '../../components/favourites/FavouriteList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useMember } from '../../store/session';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('discovery.favourites.title')} />
      {useMember() ? (
        <FavouriteList />
      ) : (
        <SignInPrompt
          pose="loving"
          title={t('discovery.favourites.visitorTitle')}
          message={t('discovery.favourites.visitorMessage')}
        />
      )}
    </Screen>
  );
}
