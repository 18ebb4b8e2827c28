import { type ReactNode, useState } from 'react';
import { Banner, Screen, ScrollableTabs, Text } from '../../components';
import { hasNameColumn, type RecordTarget } from '../../recordFiles';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ColumnGroup } from './ColumnGroup';
import { FormatFields } from './FormatFields';
import { ImportFooter } from './ImportFooter';
import { HeaderRowField, SheetField } from './LocationFields';
import { NoticeGroup } from './NoticeGroup';
import { OptionValueGroup } from './OptionValueGroup';
import { RowGroups } from './RowGroups';
import type { ReviewProps } from './types';
import { useImportPlan } from './useImportPlan';

type ReviewTab = 'rows' | 'columns' | 'values';

interface ImportReviewProps extends ReviewProps {
  header: ReactNode;
  /** After a failed import, the next plan must know the rows that were written. */
  refreshTarget: () => Promise<{ data?: RecordTarget }>;
}

export function ImportReview({ header, refreshTarget, ...reviewProps }: ImportReviewProps) {
  const { source, target, noun } = reviewProps;
  const { location, sheet, choices, plan, progress, error, isUpToDate, setLocation, updateChoices } =
    useImportPlan(source.tables, target);
  const [tab, setTab] = useState<ReviewTab>('rows');
  const locationProps = { tables: source.tables, location, onChange: setLocation };
  const valueCount = plan ? plan.optionValues.length + plan.cellNotices.length : 0;
  const tabs: { value: ReviewTab; label: string; count?: number }[] = [
    { value: 'rows', label: 'Rows', count: sheet?.rows.length },
    { value: 'columns', label: 'Columns', count: sheet?.examples.filter(({ length }) => length > 0).length },
    { value: 'values', label: 'To check', count: valueCount || undefined },
  ];

  return (
    <Screen
      scroll
      header={
        <>
          {header}
          <ScrollableTabs tabs={tabs} value={tab} onChange={setTab} />
        </>
      }
      footer={
        !error && (
          <ImportFooter
            {...reviewProps}
            plan={plan}
            planProgress={isUpToDate ? null : progress}
            onFailure={refreshTarget}
          />
        )
      }
    >
      {error && (
        <Banner
          inset={false}
          tone="error"
          title="These rows couldn't be read"
          message={getErrorMessage(error)}
        />
      )}
      {sheet && !hasNameColumn(choices.mapping) && (
        <Banner
          inset={false}
          tone="warning"
          title="Which column holds the name?"
          message="Set one of the columns to Name."
          action={tab === 'columns' ? undefined : { label: 'Show columns', onPress: () => setTab('columns') }}
        />
      )}
      {tab === 'rows' && <SheetField {...locationProps} />}
      {tab !== 'columns' && plan && (
        <FormatFields
          plan={plan}
          formats={choices.formats ?? {}}
          onChange={(formats) => updateChoices({ formats })}
        />
      )}
      {tab === 'rows' && plan && (
        <RowGroups
          plan={plan}
          target={target}
          noun={noun}
          rowActions={choices.rowActions}
          onChange={(rowActions) => updateChoices({ rowActions })}
        />
      )}
      {tab === 'columns' && <HeaderRowField {...locationProps} />}
      {tab === 'columns' && sheet && (
        <ColumnGroup
          sheet={sheet}
          target={target}
          mapping={choices.mapping}
          onChange={(mapping) => updateChoices({ mapping })}
        />
      )}
      {tab === 'values' && plan && (
        <>
          {valueCount === 0 && (
            <Text color="textSecondary">Nothing to check: every value fits its field.</Text>
          )}
          <OptionValueGroup
            values={plan.optionValues}
            onChange={(id, value) => updateChoices({ options: { ...choices.options, [id]: value } })}
          />
          <NoticeGroup title="Kept in extra notes" notices={plan.cellNotices} />
        </>
      )}
    </Screen>
  );
}
