import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';
import {
  AgendaRow,
  DetailItem,
  FeedbackGroups,
  PagedGroup,
  SettingsGroup,
  SettingsItem,
  useAgendaSheet,
  useAsyncAction,
} from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useServices } from '../../hooks/useServices';
import { useActiveFields } from '../../hooks/useWorkspaceRecords';
import { formatProductFacts } from '../../products';
import { describeSuggestion } from '../../suggestions';
import { formatDate } from '../../utils/format';
import { getOptions } from '../../utils/getOptions';
import { movePromise, PROMISE_SIDE_LABELS, type PromiseSide } from '../../visits';
import { EvidenceChips } from './EvidenceChips';
import type { BriefSectionProps } from './types';

const CHANGE_LABELS: Partial<Record<string, string>> = {
  preferredAreas: 'New area',
  excludedArea: 'Ruled out',
  needs: 'New need',
};

function PromiseGroups({ client, brief: { promises } }: BriefSectionProps) {
  const { database } = useServices();
  const [moveToSide] = useAsyncAction((todoId: string, side: PromiseSide) =>
    movePromise(database, todoId, client, side),
  );
  const { openSheet, sheet } = useAgendaSheet(({ id }) => {
    const otherSide = promises.user.some((item) => item.id === id) ? 'client' : 'user';
    return [
      {
        label: `Move to “${PROMISE_SIDE_LABELS[otherSide]}”`,
        icon: ArrowLeftRight,
        onPress: () => moveToSide(id, otherSide),
      },
    ];
  });
  return (
    <>
      {getOptions(PROMISE_SIDE_LABELS)
        .filter(({ value }) => promises[value].length > 0)
        .map(({ value, label }) => (
          <View key={value} role="region" aria-label={label}>
            <PagedGroup
              title={label}
              items={promises[value]}
              renderItem={(item) => (
                <AgendaRow key={item.id} item={item} onSchedule={openSheet} isClientImplied />
              )}
            />
          </View>
        ))}
      {sheet}
    </>
  );
}

/** What to know before the next visit. Parts without content are omitted. */
export function BriefSection(props: BriefSectionProps) {
  const { client, workspace, brief } = props;
  const { lastContact, changedValues, productChanges, newMatches, feedback, notes } = brief;
  const navigation = useNavigation();
  const database = useDatabaseReader();
  const fields = useActiveFields(workspace, 'client');

  function describeNote(noteId: string): string {
    const { createdAt = 0, productIds = [] } = notes.find(({ id }) => id === noteId) ?? {};
    const productNames = productIds.flatMap((id) => database.getTable('products').get(id)?.name ?? []);
    return [formatDate(createdAt), ...productNames].join(' · ');
  }

  return (
    <>
      <View role="region" aria-label="Brief">
        <SettingsGroup title="Brief">
          <DetailItem
            label="Last contact"
            value={lastContact ? `${lastContact.label} on ${formatDate(lastContact.at)}` : 'None yet'}
          />
          {changedValues.map((decision) => {
            const { label, valueText } = describeSuggestion(decision, client, fields, workspace.currency);
            // A hidden field has no label.
            return label ? (
              <DetailItem
                key={decision.id}
                label="Changed"
                value={`${CHANGE_LABELS[decision.fieldKey] ?? label}: ${valueText}`}
                trailing={<EvidenceChips decisions={[decision]} />}
              />
            ) : null;
          })}
          {productChanges.map(({ product, label }) => (
            <DetailItem key={product.id} label="Changed" value={`${product.name}: ${label}`} />
          ))}
        </SettingsGroup>
      </View>
      <PromiseGroups {...props} />
      <FeedbackGroups feedback={feedback} describeNote={describeNote} />
      {newMatches.length > 0 && (
        <View role="region" aria-label="New matches">
          <PagedGroup
            title="New matches"
            items={newMatches}
            renderItem={({ product }) => (
              <SettingsItem
                key={product.id}
                title={product.name}
                description={formatProductFacts(product, workspace)}
                onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
              />
            )}
          />
        </View>
      )}
    </>
  );
}
