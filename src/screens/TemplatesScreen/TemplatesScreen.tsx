import { type TemplateId, templateIdSchema, TEMPLATES } from '@cuemark/domain';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { canEditWorkspaceSettings } from '../../clients';
import {
  Banner,
  CURRENCY_OPTIONS,
  Deferred,
  Header,
  Screen,
  SelectField,
  SettingsGroup,
  SettingsItem,
  TEMPLATE_ICONS,
  useAsyncAction,
} from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { FieldList } from './FieldList';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { workspaceSettings } = useServices();
  const workspace = useWorkspace();
  const skillCount = useRecords('skills').length;
  const isEditable = canEditWorkspaceSettings(workspace);
  const [selectTemplate] = useAsyncAction((templateId: TemplateId) =>
    workspaceSettings.selectTemplate(workspace, templateId),
  );
  const [setCurrency] = useAsyncAction((currency: string | null) =>
    workspaceSettings.setCurrency(workspace, currency ?? workspace.currency),
  );

  return (
    <Screen
      scroll
      header={
        <Header title="Template and fields" caption={workspace.name} onBack={() => navigation.goBack()} />
      }
    >
      {!isEditable && (
        <Banner
          inset={false}
          tone="neutral"
          title="Set by your organisation"
          message="Only an admin can change the template, currency and fields."
        />
      )}
      <SettingsGroup
        title="Template"
        footnote="Switching hides the other template's fields and keeps their values."
      >
        {templateIdSchema.options.map((templateId) => (
          <SettingsItem
            key={templateId}
            icon={TEMPLATE_ICONS[templateId]}
            title={TEMPLATES[templateId].name}
            description={TEMPLATES[templateId].description}
            selected={templateId === workspace.templateId}
            onPress={isEditable ? () => selectTemplate(templateId) : undefined}
          />
        ))}
      </SettingsGroup>
      <SelectField
        label="Currency"
        hint="Changing it doesn't convert any amounts."
        options={CURRENCY_OPTIONS}
        value={workspace.currency}
        onChange={setCurrency}
        disabled={!isEditable}
      />
      <SettingsGroup>
        <SettingsItem
          icon={SquareKanban}
          title="Pipeline stages"
          description={workspace.stages.map(({ name }) => name).join(', ')}
          onPress={() => navigation.navigate('PipelineStages')}
        />
      </SettingsGroup>
      <Deferred>
        <FieldList workspace={workspace} scope="client" noun="client" />
        <FieldList
          workspace={workspace}
          scope="product"
          noun={TEMPLATES[workspace.templateId].productNoun.singular}
        />
        <SettingsGroup title="AI">
          <SettingsItem
            icon={WandSparkles}
            title="Skills"
            description="Prompts that you run on a note. Choosing a template adds a few."
            value={skillCount > 0 ? String(skillCount) : undefined}
            onPress={() => navigation.navigate('Skills')}
          />
        </SettingsGroup>
      </Deferred>
    </Screen>
  );
}
