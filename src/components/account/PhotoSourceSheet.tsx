import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../platform/photoPicker';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (source: PhotoSource) => void;
  /** Adds a "Remove photo" row. */
  onRemove?: () => void;
}

export function PhotoSourceSheet({ onSelect, onRemove, ...sheetProps }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions: SheetAction[] = [
    { label: t('account.photo.camera'), icon: Camera, onPress: () => onSelect('camera') },
    { label: t('account.photo.library'), icon: ImageIcon, onPress: () => onSelect('library') },
  ];
  if (onRemove)
    actions.push({ label: t('account.photo.remove'), icon: Trash, onPress: onRemove, isDestructive: true });
  return <ActionSheet {...sheetProps} title={t('account.photo.title')} actions={actions} />;
}
