import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModerationAction } from '../../api/generated';
import { ACTION_ICONS } from '../../constants/moderation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useModerationActions, useUndoAction } from '../../services/moderation';
import { useIsOffline } from '../../store/connectivity';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { PagedList } from '../ui/PagedList';
import { Tag } from '../ui/Tag';
import { CardHeading } from './CardHeading';
import { CardListSkeleton } from './CardListSkeleton';

const ACTION_COLORS = { hide: 'warning', suspend: 'danger', dismiss: 'accent' } as const;

function ActionCard({ action }: { action: ModerationAction }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const undo = useUndoAction(action.id);
  const { type, undoneAt } = action;
  const { targetType, author, event, text } = action.case;
  const authorName = author?.displayName ?? t('common.deletedUser');
  const excerpt = { user: authorName, event: event?.title, message: text }[targetType];
  const hasAuthorLine = targetType !== 'user' && event?.source === 'user';
  const formatAuthorAndTime = (name: string | null, instant: string): string =>
    `${name ?? t('common.deletedUser')} · ${formatDate(instant, 'dayMonthTime')}`;

  return (
    <Card role="article" style={tw`mx-5 mb-3 gap-3 p-3.5`}>
      <CardHeading
        leading={<IconTile icon={ACTION_ICONS[type]} color={undoneAt ? 'textMuted' : ACTION_COLORS[type]} />}
        title={t(`safety.history.types.${type}`)}
        subtitle={formatAuthorAndTime(action.moderatorName, action.createdAt)}
      />
      <View style={tw`gap-0.5 rounded-button bg-background px-3 py-2.5`}>
        <AppText variant="tag" color="meetup">
          {[t(`safety.targets.${targetType}`), hasAuthorLine && authorName].filter(Boolean).join(' · ')}
        </AppText>
        {excerpt ? <AppText numberOfLines={3}>{excerpt}</AppText> : null}
      </View>
      {action.reason ? (
        <AppText variant="caption" color="textSecondary">
          {t('safety.history.reason', { reason: action.reason })}
        </AppText>
      ) : null}
      {undoneAt && (
        <View style={tw`flex-row flex-wrap items-center gap-2`}>
          <Tag tone="neutral" icon={Undo2} label={t('safety.history.undone')} />
          <AppText variant="caption" color="textMuted">
            {formatAuthorAndTime(action.undoneByName, undoneAt)}
          </AppText>
        </View>
      )}
      {action.canBeUndone && (
        <Button
          label={t('safety.history.undo')}
          icon={Undo2}
          variant="secondary"
          size="small"
          isDisabled={isOffline}
          isLoading={undo.isPending}
          onPress={() => undo.mutate()}
        />
      )}
    </Card>
  );
}

export function HistoryTab(): ReactElement {
  const { t } = useTranslation();
  const query = useModerationActions();
  return (
    <PagedList
      query={query}
      rows={query.data}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <ActionCard action={item} />}
      skeleton={<CardListSkeleton bodyClasses="h-28" />}
      empty={
        <EmptyState
          pose="searching"
          title={t('safety.history.empty')}
          message={t('safety.history.emptyHint')}
        />
      }
    />
  );
}
