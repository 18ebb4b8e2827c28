export { createAttachmentSearchSource } from './attachmentSearchSource';
export { AttachmentTexts, STORED_ATTACHMENT_TEXTS } from './AttachmentTexts';
export { Conversation, type PendingQuestion } from './Conversation';
export { areSourcesAvailable, getSelectedAttachments, REPLICATED_SOURCE_COLLECTIONS } from './localSelection';
export { suggestQuestions } from './suggestQuestions';
export { TextExtraction } from './TextExtraction';
