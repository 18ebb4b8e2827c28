import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, IconButton, ScrollableTabs } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useStyles } from './NoteDetailScreen.styles';
import { NOTE_TABS } from './noteTabs';
import type { NoteTabName } from './types';

interface NoteTabBarProps extends AnalysisProps {
  tabName: NoteTabName;
  onSelectTab: (name: NoteTabName) => void;
}

/** The tabs that fit, and a button that lists them all. */
export function NoteTabBar({ analysis, tabName, onSelectTab }: NoteTabBarProps) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const tabs = Object.entries(NOTE_TABS).map(([name, tab]) => ({
    ...tab,
    value: name as NoteTabName,
    count: tab.countedList && analysis[tab.countedList].length,
  }));
  return (
    <View style={styles.tabBar}>
      <View style={styles.fill}>
        <ScrollableTabs tabs={tabs} value={tabName} onChange={onSelectTab} />
      </View>
      <View style={styles.allTabsButton}>
        <IconButton
          icon={LayoutGrid}
          label="All tabs"
          size={36}
          color="accent"
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <ActionSheet
        visible={isSheetVisible}
        title="In this note"
        onClose={() => setIsSheetVisible(false)}
        actions={tabs.map(({ value, label, description, icon, count }) => ({
          label,
          description,
          icon,
          value: count ? String(count) : undefined,
          selected: value === tabName,
          onPress: () => onSelectTab(value),
        }))}
      />
    </View>
  );
}
