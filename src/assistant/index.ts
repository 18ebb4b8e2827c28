export { createAttachmentSearchSource } from './attachmentSearchSource';
export { AttachmentTexts, STORED_ATTACHMENT_TEXTS } from './AttachmentTexts';
export { createConditionFormSchema, getComparisonOptions, getConditionFormInput } from './conditionForm';
export { Conversation, type PendingQuestion } from './Conversation';
export { areSourcesAvailable, getSelectedAttachments } from './localSelection';
export { suggestFollowUps, suggestQuestions } from './suggestQuestions';
export { TextExtraction } from './TextExtraction';
