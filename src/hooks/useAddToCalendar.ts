import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../api/generated';
import { DAY_MS, HOUR_MS } from '../constants/durations';
import type { CalendarSchedule, StoredCalendarEntry } from '../platform/calendar';
import { usePlatform } from '../platform/PlatformContext';
import { confirmAction } from '../store/confirmation';
import { playSuccessHaptic } from '../utils/haptics';
import { showToast } from '../utils/toast';
import { useFormatters } from './useFormatters';
import { useRequireMember } from './useRequireMember';

/** For an event whose ticket sites give no end. */
const DEFAULT_DURATION_MS = 2 * HOUR_MS;
/** An entry for an event that has since moved is found within this distance of the new start. */
const LOOKUP_RANGE_MS = 90 * DAY_MS;

function getCalendarSchedule(event: EventDetail): CalendarSchedule {
  const startsAt = new Date(event.startsAt);
  return {
    startsAt,
    endsAt: new Date(event.endsAt ?? startsAt.getTime() + DEFAULT_DURATION_MS),
    location: [event.venueName, event.address ?? event.district ?? event.city].join(', '),
  };
}

/** The returned function adds `event` to the phone's calendar, or offers to update the entry that it already has. */
export function useAddToCalendar(event: EventDetail): () => void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { calendar, crashReporter } = usePlatform();
  const requireMember = useRequireMember();
  const schedule = getCalendarSchedule(event);
  const startTime = schedule.startsAt.getTime();

  async function explainDeniedPermission(): Promise<void> {
    const shouldOpenSettings = await confirmAction({
      title: t('discovery.calendar.deniedTitle'),
      message: t('discovery.calendar.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await calendar.openSettings();
  }

  async function reconcileEntry(entry: StoredCalendarEntry): Promise<void> {
    if (entry.startsAt.getTime() === startTime && entry.location.includes(event.venueName))
      return showToast('success', t('discovery.calendar.alreadyAdded'));
    const isConfirmed = await confirmAction({
      title: t('discovery.calendar.updateTitle'),
      message: t('discovery.calendar.updateMessage', {
        date: formatDate(event.startsAt, 'longDateTime'),
        venue: event.venueName,
      }),
      confirmLabel: t('discovery.calendar.update'),
    });
    if (!isConfirmed) return;
    await entry.updateSchedule(schedule);
    showToast('success', t('discovery.calendar.updated'));
  }

  async function addEntry(): Promise<void> {
    if (!(await calendar.requestPermission())) return explainDeniedPermission();
    const entries = await calendar.listEntries(
      new Date(startTime - LOOKUP_RANGE_MS),
      new Date(startTime + LOOKUP_RANGE_MS),
    );
    // Android stores no URL, so the notes hold the link, and with it the event id.
    const entry = entries.find(({ notes }) => notes.includes(event.id));
    if (entry) return reconcileEntry(entry);

    const { title, shareUrl } = event;
    if (!(await calendar.createEntry({ ...schedule, title, url: shareUrl, notes: shareUrl })))
      return showToast('error', t('discovery.calendar.noCalendar'));
    playSuccessHaptic();
    showToast('success', t('discovery.calendar.added'));
  }

  const { mutate } = useMutation({
    // A second press waits for the first and then finds its entry.
    scope: { id: 'calendar' },
    mutationFn: addEntry,
    onError(error) {
      crashReporter.reportError(error);
      showToast('error', t('discovery.calendar.failed'));
    },
    meta: { isErrorHandled: true },
  });
  return () => requireMember(() => mutate());
}
