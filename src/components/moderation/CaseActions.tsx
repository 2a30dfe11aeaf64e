import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModerationDecision, QueueItem } from '../../api/generated';
import { ACTION_ICONS } from '../../constants/moderation';
import { useTheme } from '../../hooks/useTheme';
import { useDecideCase } from '../../services/moderation';
import { useIsOffline } from '../../store/connectivity';
import { Button } from '../ui/Button';
import { SuspensionSheet } from './SuspensionSheet';

export function CaseActions({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const decision = useDecideCase(item.id);
  const [isSuspensionOpen, setIsSuspensionOpen] = useState(false);
  const pendingType = decision.isPending ? decision.variables.type : undefined;

  function renderButton(type: ModerationDecision['type']): ReactElement {
    return (
      <Button
        label={t(`safety.queue.actions.${type}`)}
        icon={ACTION_ICONS[type]}
        variant={type === 'suspend' ? 'danger' : 'secondary'}
        size="small"
        isLoading={pendingType === type}
        isDisabled={isOffline || (decision.isPending && pendingType !== type)}
        onPress={() => (type === 'suspend' ? setIsSuspensionOpen(true) : decision.mutate({ type }))}
        style={tw`grow`}
      />
    );
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {renderButton('dismiss')}
      {item.targetId !== null && renderButton('hide')}
      {item.author?.canBeSuspended && (
        <>
          {renderButton('suspend')}
          <SuspensionSheet
            name={item.author.displayName}
            isOpen={isSuspensionOpen}
            onClose={() => setIsSuspensionOpen(false)}
            onSubmit={(reason) => decision.mutate({ type: 'suspend', reason })}
          />
        </>
      )}
    </View>
  );
}
