import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatRoom } from '../../api/generated';
import { getSendErrorMessage } from '../../i18n/chatText';
import { MAX_POINT_NOTE_LENGTH } from '../../schemas/textLimits';
import { useRoomRequest } from '../../services/chats';
import { playSuccessHaptic } from '../../utils/haptics';
import { LocationPicker, type PickedLocation } from '../map/LocationPicker';
import { TextField } from '../ui/TextField';

interface PointPickerProps {
  room: ChatRoom;
  isOpen: boolean;
  onClose: () => void;
}

/** An attendee proposes a meeting point; the host pins one at once. */
export function PointPicker({ room: { event, isHost }, isOpen, onClose }: PointPickerProps): ReactElement {
  const { t } = useTranslation();
  const [note, setNote] = useState('');
  const request = useRoomRequest();
  const attemptRef = useRef<{ content: string; clientMessageId: string }>(undefined);

  function sendPoint({ lat, lng, place }: PickedLocation): void {
    const point = { lat, lng, note: note.trim() || (place?.name ?? '') };
    const content = JSON.stringify(point);
    if (attemptRef.current?.content !== content)
      attemptRef.current = { content, clientMessageId: randomUUID() };
    const { clientMessageId } = attemptRef.current;
    request.mutate(
      { type: 'propose_point', eventId: event.id, ...point, confirmed: isHost, clientMessageId },
      {
        onSuccess() {
          attemptRef.current = undefined;
          playSuccessHaptic();
          setNote('');
          onClose();
        },
      },
    );
  }

  function closePicker(): void {
    request.reset();
    onClose();
  }

  return (
    <LocationPicker
      isOpen={isOpen}
      title={t(isHost ? 'chat.point.pinTitle' : 'chat.point.suggestTitle')}
      initialPoint={{ lat: event.lat, lng: event.lng }}
      confirmLabel={t(isHost ? 'chat.point.pinAction' : 'chat.point.suggestAction')}
      isConfirming={request.isPending}
      onConfirm={sendPoint}
      onClose={closePicker}
    >
      <TextField
        label={t('chat.point.noteLabel')}
        placeholder={t('chat.point.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_POINT_NOTE_LENGTH}
        returnKeyType="done"
        error={request.error ? getSendErrorMessage(request.error) : undefined}
      />
    </LocationPicker>
  );
}
