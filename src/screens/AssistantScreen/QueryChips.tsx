import {
  type AssistantMessage,
  type Condition,
  describeCondition,
  findQueryField,
  MAX_CONDITION_COUNT,
  type QueryTable,
  type RecordQuery,
} from '@cuemark/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, Chip, IconButton, Spinner, useAsyncAction } from '../../components';
import { capitalize } from '../../utils/capitalize';
import { useStyles } from './AssistantScreen.styles';
import { ConditionSheet } from './ConditionSheet';
import { useEditQuery } from './useEditQuery';
import { useQueryTable } from './useQueryTable';

/** The sort and the aggregate, each with the changes that it offers. */
function getMenus(table: QueryTable, { sort, aggregate }: RecordQuery) {
  const menus: { icon: typeof Sigma; label: string; changeByLabel: Record<string, Partial<RecordQuery>> }[] =
    [];
  const sortField = findQueryField(table, sort?.field);
  if (sort && sortField) {
    const [low, high] =
      sortField.type === 'date' ? (['Earliest', 'Latest'] as const) : (['Lowest', 'Highest'] as const);
    const extent = sort.limit === 1 ? '' : ` ${sort.limit ?? 'first'}`;
    menus.push({
      icon: ArrowUpDown,
      label: `${sortField.label}: ${(sort.isDescending ? high : low).toLowerCase()}${extent}`,
      changeByLabel: {
        [(sort.isDescending ? low : high) + extent]: { sort: { ...sort, isDescending: !sort.isDescending } },
        ...(sort.limit !== null && { 'Show all in this order': { sort: { ...sort, limit: null } } }),
        Remove: { sort: null },
      },
    });
  }
  if (aggregate) {
    const operation = aggregate.operation === 'total' ? 'average' : 'total';
    menus.push({
      icon: Sigma,
      label: capitalize(aggregate.operation),
      changeByLabel: {
        [`Show the ${operation}`]: { aggregate: { ...aggregate, operation } },
        Remove: { aggregate: null },
      },
    });
  }
  return menus;
}

/** How the question was understood. Changing a chip replaces the answer. */
export function QueryChips({ message, query }: { message: AssistantMessage; query: RecordQuery }) {
  const styles = useStyles();
  const { context, table } = useQueryTable(message.orgId, query.entity);
  const editQuery = useEditQuery(message, query);
  const [applyChange, isApplying] = useAsyncAction(editQuery);
  // `openCount` gives each opening a new form, and the last one stays mounted while its sheet closes.
  const [sheet, setSheet] = useState({ kind: '', index: 0, openCount: 0, visible: false });
  const openSheet = (kind: 'condition' | 'menu', index: number) =>
    setSheet({ kind, index, openCount: sheet.openCount + 1, visible: true });
  const closeSheet = () => setSheet((current) => ({ ...current, visible: false }));
  const { conditions } = query;
  const menus = getMenus(table, query);
  const menu = sheet.kind === 'menu' ? menus[sheet.index] : undefined;

  const saveCondition = (condition: Condition | null) =>
    editQuery({
      conditions: [
        ...conditions.slice(0, sheet.index),
        ...(condition ? [condition] : []),
        ...conditions.slice(sheet.index + 1),
      ],
    });

  return (
    <View role="group" aria-label="Conditions" style={styles.conditions}>
      {conditions.map((condition, index) => {
        const field = findQueryField(table, condition.field);
        const label = field ? describeCondition(field, condition, context.currency) : 'Deleted field';
        return (
          <Chip
            key={index}
            role="button"
            selected
            label={label}
            onPress={() => openSheet('condition', index)}
          />
        );
      })}
      {menus.map(({ icon, label }, index) => (
        <Chip
          key={label}
          role="button"
          selected
          icon={icon}
          label={label}
          onPress={() => openSheet('menu', index)}
        />
      ))}
      {conditions.length === 0 ? (
        <Chip icon={Plus} label="Add condition" onPress={() => openSheet('condition', 0)} />
      ) : (
        <IconButton
          icon={Plus}
          label="Add condition"
          size={32}
          color="accent"
          disabled={conditions.length >= MAX_CONDITION_COUNT}
          onPress={() => openSheet('condition', conditions.length)}
        />
      )}
      {isApplying && <Spinner label="Answering" />}
      {sheet.kind === 'condition' && (
        <ConditionSheet
          key={sheet.openCount}
          visible={sheet.visible}
          context={context}
          table={table}
          condition={conditions[sheet.index]}
          onSave={saveCondition}
          onClose={closeSheet}
        />
      )}
      {menu && (
        <ActionSheet
          visible={sheet.visible}
          title={menu.label}
          onClose={closeSheet}
          actions={Object.entries(menu.changeByLabel).map(([label, change]) => ({
            label,
            onPress: () => applyChange(change),
          }))}
        />
      )}
    </View>
  );
}
