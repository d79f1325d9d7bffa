import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import type { AnswerProblem } from '@/lib/actions/nearest-stations-answer';
import { getLocationAccess } from '@/lib/permissions/get-location-access';

const PROBLEM_ICONS = {
  noPosition: 'location-off',
  noData: 'cloud-off',
  unreachable: 'cloud-off',
  noStations: 'location-city',
} as const;

interface AnswerProblemStateProps {
  problem: AnswerProblem;
  onRetry: () => void;
}

export function AnswerProblemState({ problem, onRetry }: AnswerProblemStateProps): ReactNode {
  const { permissions, services } = useAppStores();
  const { t } = useLocalizer();
  const access = useStore(permissions, getLocationAccess);
  const { kind, title, message } = problem;

  function getAction(): { label: string; onPress: () => void } {
    if (kind === 'noStations') {
      return { label: t('actions.failure.changeCity'), onPress: () => router.replace('/cities') };
    }
    if (kind === 'noPosition' && access === 'notAsked') {
      return {
        label: t('actions.nearest.allow'),
        onPress: () => permissions.request('foreground'),
      };
    }
    if (kind === 'noPosition' && (access === 'denied' || access === 'servicesOff')) {
      return { label: t('common.openSettings'), onPress: services.externalApps.openSystemSettings };
    }
    return { label: t('common.retry'), onPress: onRetry };
  }

  return (
    <EmptyState
      icon={PROBLEM_ICONS[kind]}
      color="caution"
      title={title}
      message={message}
      action={getAction()}
    />
  );
}
