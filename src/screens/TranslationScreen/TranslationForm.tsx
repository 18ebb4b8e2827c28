import { getLanguageName, LANGUAGE_NAMES } from '@cuemark/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { Banner, Button, Card, SelectField, Text, useAsyncAction } from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';
import { getOptions } from '../../utils/getOptions';

/** Once there is a translation, the form is folded into a banner that names its language. */
export function TranslationForm({
  analysis: { note, isEditable },
  currentLanguage,
}: AnalysisProps & { currentLanguage: string | null }) {
  const isOnline = useIsOnline();
  const { canWrite } = useServerCapabilities();
  const requireEntitlement = useEntitlementGate();
  const [language, setLanguage] = useState(currentLanguage ?? note.notesLanguage);
  const [isExpanded, setExpanded] = useState(false);
  const [translateTranscript, isTranslating] = useAsyncAction(async () => {
    const services = await requireEntitlement({ feature: 'ai', orgId: note.orgId });
    if (!services || !language) return;
    await services.outputGeneration.translateTranscript(note.id, language);
    setExpanded(false);
  });

  const canTranslate = isEditable && canWrite;
  if (currentLanguage && !isExpanded)
    return (
      <Banner
        inset={false}
        tone="neutral"
        icon={Languages}
        title={`Translated into ${getLanguageName(currentLanguage)}`}
        message="By AI, which can make mistakes."
        action={canTranslate ? { label: 'Change', onPress: () => setExpanded(true) } : undefined}
      />
    );
  if (!canTranslate)
    return (
      <Banner
        inset={false}
        tone="neutral"
        icon={Languages}
        title={isEditable ? "Translation isn't available yet" : "Its author hasn't translated this note"}
      />
    );

  const hint = isTranslating
    ? 'A long recording takes a few minutes. You can leave this screen.'
    : 'Each line still plays its moment. It uses no minutes.';
  return (
    <Card>
      <SelectField
        options={getOptions(LANGUAGE_NAMES)}
        label="Translate into"
        value={language}
        disabled={isTranslating}
        onChange={setLanguage}
      />
      <Button
        label="Translate"
        icon={Languages}
        busy={isTranslating}
        disabled={!isOnline || !language}
        onPress={translateTranscript}
      />
      <Text variant="caption" color="textTertiary" align="center">
        {isOnline ? hint : 'Go online to translate.'}
      </Text>
    </Card>
  );
}
