import { findPayer, getLanguageName, listNamedLanguages, type PlanKind } from '@cuemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatMinutes } from '../../billing';
import { Banner, ChipGroup, Header, LegalLinks, Screen, Stack, Text } from '../../components';
import { type EntitlementSummary, useEntitlements } from '../../hooks/useEntitlements';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';
import { useServerTime } from '../../hooks/useServerTime';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps, StackParamList } from '../../types';
import { PlanList } from './PlanList';
import { RestoreButton } from './RestoreButton';
import { SharedMinutesBanner } from './SharedMinutesBanner';

interface Introduction {
  headline: string;
  message: string;
  firstKind: PlanKind;
}

const ORGANIZATION_INTRODUCTION: Introduction = {
  headline: 'Minutes for the whole team',
  message:
    "They pay for shared notes and for questions about the team's work, so members need no plan. You can cap each member.",
  firstKind: 'consumable',
};

const BUYER_OPTIONS = [
  { value: 'organization', label: 'For the team' },
  { value: 'user', label: 'For me' },
] as const;

function getIntroduction(
  { feature, requiredMinutes = 0 }: NonNullable<StackParamList['Paywall']>,
  { hasAi, availableMinutes }: EntitlementSummary,
  canWrite: boolean,
): Introduction {
  if (feature === 'comic') {
    return {
      headline: 'Tell it as a comic',
      message: 'Four to six panels with a character for each speaker. Every panel plays its moment.',
      firstKind: 'nonConsumable',
    };
  }
  if (hasAi && requiredMinutes > availableMinutes) {
    return {
      headline: 'You need more minutes',
      // A live transcript requires only its next minute, which is not the recording's length.
      message:
        requiredMinutes > 1
          ? `This recording uses ${formatMinutes(requiredMinutes)}, and you have ${formatMinutes(availableMinutes)} left.`
          : 'You have none left for this recording.',
      firstKind: 'consumable',
    };
  }
  return {
    headline: 'Never listen to it twice',
    message: canWrite
      ? 'Get transcripts, written summaries, decisions and to-dos that play their moment, Skills that draft and translate, and an Assistant that answers from your notes.'
      : "Get transcripts, with summaries, decisions and to-dos in the speakers' own words. Each plays its moment, and the Assistant finds what was said.",
    firstKind: 'subscription',
  };
}

function describeLanguages(languages: string[]): string {
  const names = listNamedLanguages(languages).map(getLanguageName);
  return names.length === 1
    ? `AI works on recordings in ${names[0]} only.`
    : `AI works on recordings in ${names.slice(0, -1).join(', ')} and ${names.at(-1)}.`;
}

/** Opened for a `feature`, it closes once the user is entitled to it, so that the interrupted action continues. */
export function PaywallScreen({ navigation, route: { params = {} } }: ScreenProps<'Paywall'>) {
  const now = useServerTime();
  const summary = useEntitlements(params.orgId);
  const { languages, canWrite } = useServerCapabilities();
  const workspace = useWorkspaceById(params.orgId ?? null);
  const [buyer, setBuyer] = useState<(typeof BUYER_OPTIONS)[number]['value']>('organization');
  const isAdmin = workspace.role === 'admin';
  const buyerOrgId = isAdmin && buyer === 'organization' ? workspace.orgId : null;
  const sharedPayer = summary.payers.find(({ orgId }) => orgId !== null && orgId === workspace.orgId);
  const isFocused = useIsFocused();
  const { feature, requiredMinutes } = params;
  const isSatisfied =
    feature !== undefined && findPayer(summary.payers, { feature, requiredMinutes }, now) !== undefined;
  useEffect(() => {
    if (isSatisfied && isFocused) navigation.goBack();
  }, [isSatisfied, isFocused, navigation]);

  const { headline, message, firstKind } = buyerOrgId
    ? ORGANIZATION_INTRODUCTION
    : getIntroduction(params, summary, canWrite);
  return (
    <Screen
      scroll
      header={
        <Header
          title="Plans and packs"
          caption={buyerOrgId ? workspace.name : undefined}
          onBack={navigation.goBack}
        />
      }
    >
      {feature && sharedPayer && !(isAdmin && sharedPayer.remainingCapMinutes === Infinity) && (
        <SharedMinutesBanner payer={sharedPayer} organizationName={workspace.name} />
      )}
      {isAdmin && (
        <ChipGroup label="Who it's for" options={BUYER_OPTIONS} value={buyer} onChange={setBuyer} />
      )}
      <Stack gap="sm">
        <Text variant="figure">{headline}</Text>
        <Text color="textSecondary">{message}</Text>
        <Text variant="supporting" color="textTertiary">
          {describeLanguages(languages)}
        </Text>
      </Stack>
      <PlanList key={buyerOrgId} firstKind={firstKind} orgId={buyerOrgId} />
      <Banner
        inset={false}
        tone="success"
        title="Always free"
        message="Recording, playback, your own notes, import, clients and products. When a plan ends, you keep every note and everything AI wrote."
      />
      <RestoreButton />
      <Text variant="caption" color="textTertiary" align="center">
        Plans renew each month and are charged to your store account until you cancel them there.
      </Text>
      <LegalLinks />
    </Screen>
  );
}
