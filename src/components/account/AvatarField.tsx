import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { PhotoSource } from '../../platform/photoPicker';
import { useIsOffline } from '../../store/connectivity';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface AvatarFieldProps {
  name: string;
  imageUrl: string | undefined;
  isUploading: boolean;
  onSelectSource: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function AvatarField({
  name,
  imageUrl,
  isUploading,
  onSelectSource,
  onRemove,
}: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={tw`items-center gap-3 pt-2`}>
      <Avatar name={name} imageUrl={imageUrl} size={120} />
      <Button
        label={t(imageUrl ? 'account.editProfile.changePhoto' : 'account.editProfile.addPhoto')}
        icon={Camera}
        variant="outline"
        size="small"
        isLoading={isUploading}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onSelectSource}
        onRemove={imageUrl ? onRemove : undefined}
      />
    </View>
  );
}
