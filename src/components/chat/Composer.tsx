import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import type { ChatMessage, ChatRoom } from '../../api/generated';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../../constants/fonts';
import { useComposer } from '../../hooks/chat/useComposer';
import { useSocketStatus } from '../../hooks/useSocket';
import { useTheme } from '../../hooks/useTheme';
import { MAX_MESSAGE_LENGTH } from '../../schemas/textLimits';
import { useIsOffline } from '../../store/connectivity';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { PointPicker } from './PointPicker';

const COUNTER_THRESHOLD = 900;
const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 11;

export function Composer({ room, messages }: { room: ChatRoom; messages: ChatMessage[] }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors, mode } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const composer = useComposer(room.event.id, messages);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOffline = useIsOffline();
  const isConnected = useSocketStatus() === 'connected';
  const isCancelled = room.event.status === 'cancelled';
  const canWrite = isConnected && !isOffline && !isCancelled;

  if (isCancelled && composer.text === '') {
    return (
      <BottomBar>
        <AppText variant="label" color="textMuted" style={tw`flex-1 py-2 text-center`}>
          {t('chat.composer.cancelled')}
        </AppText>
      </BottomBar>
    );
  }

  const offlineNote = isOffline ? t('chat.composer.offline') : undefined;
  const label = t('chat.composer.label');
  return (
    <BottomBar note={isCancelled ? t('chat.composer.cancelled') : offlineNote}>
      <Field
        label={label}
        isLabelHidden
        error={isCancelled ? undefined : composer.errorMessage}
        style={tw`flex-1`}
      >
        <View style={tw`flex-row items-end gap-2`}>
          <IconButton
            icon={MapPinPlus}
            label={t(room.isHost ? 'chat.point.pinTitle' : 'chat.point.suggestTitle')}
            isDisabled={!canWrite}
            onPress={() => setIsPickerOpen(true)}
          />
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            value={composer.text}
            onChangeText={composer.setText}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            keyboardAppearance={mode}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              tw`max-h-33 min-h-11 min-w-0 flex-1 rounded-[22px] bg-surface-raised px-4`,
              {
                fontSize: 16,
                lineHeight: LINE_HEIGHT,
                fontFamily: FONT_FAMILIES.regular,
                color: colors.text,
              },
              {
                paddingTop: VERTICAL_PADDING,
                paddingBottom: VERTICAL_PADDING,
                outlineStyle: 'solid',
                outlineWidth: 0,
              },
              // A multiline input can keep its grown height when the text is cleared from code.
              composer.text === '' && { height: LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING },
            ]}
          />
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('chat.composer.send')}
            isDisabled={!canWrite || !composer.isValid || composer.isSending}
            onPress={composer.sendText}
          />
        </View>
        {composer.length >= COUNTER_THRESHOLD && (
          <AppText
            variant="caption"
            color={composer.isValid ? 'textMuted' : 'danger'}
            isTabular
            style={tw`text-right`}
          >
            {`${composer.length} / ${MAX_MESSAGE_LENGTH}`}
          </AppText>
        )}
      </Field>
      <PointPicker room={room} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </BottomBar>
  );
}
