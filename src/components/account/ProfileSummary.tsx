import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS, LISTED_CATEGORIES } from '../../constants/categories';
import { useTheme } from '../../hooks/useTheme';
import { useCityLabel } from '../../services/places';
import type { Member } from '../../store/session';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

const LONG_NAME_LENGTH = 12;

export function ProfileSummary({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  const cityLabel = useCityLabel(member.homeCity);
  return (
    <Card style={tw`mx-5 mt-1 gap-3.5 p-3.5`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <Avatar name={member.displayName} imageUrl={member.avatarUrl} size={56} />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText
            variant={member.displayName.length > LONG_NAME_LENGTH ? 'cardTitle' : 'heading'}
            numberOfLines={3}
          >
            {member.displayName}
          </AppText>
          {cityLabel ? (
            <View style={tw`flex-row items-center gap-1`}>
              <MapPin size={14} color={colors.textMuted} />
              <AppText variant="label" color="textMuted" style={tw`shrink`}>
                {cityLabel}
              </AppText>
            </View>
          ) : null}
        </View>
        <IconButton
          icon={Pencil}
          label={t('account.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
          style={tw`bg-surface-raised`}
        />
      </View>
      {member.interests.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {member.interests.map((category) => (
            <Tag
              key={category}
              label={t(`common.categories.${category}`)}
              icon={CATEGORY_ICONS[category]}
              tone={LISTED_CATEGORIES.some((listed) => listed === category) ? 'accent' : 'meetup'}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
