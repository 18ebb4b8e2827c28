rules_version = '2';

// docs/data-and-permissions.md explains these rules. test/rules/schemas.test.ts keeps the field checks equal
// to the schemas in domain/. No rule allows a delete: removals go through the removeRecords function.
service cloud.firestore {
  match /databases/{database}/documents {

    // Values

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }
    function isOptionalId(value) {
      return value == null || isId(value);
    }
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }
    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value != '';
    }
    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }
    function isUnsignedInt(value) {
      return value is int && value >= 0;
    }
    function isOptionalDate(value) {
      return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    function isOptionalDecimal(value) {
      return value == null || value.matches('[0-9]{1,15}([.][0-9]{1,4})?');
    }
    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }
    // Rules cannot iterate, so the items are bounded by their total length.
    function isTextList(value, maxCount, maxLength) {
      return isList(value, maxCount) && value.join('').size() <= value.size() * maxLength;
    }
    function isTemplateId(value) {
      return value in ['general', 'real_estate', 'education', 'retail'];
    }
    function isMediaFile(value) {
      return value.extension.matches('[a-z0-9]{1,8}')
        && isText(value.mime, 128)
        && isUnsignedInt(value.sizeBytes) && value.sizeBytes <= 500 * 1024 * 1024;
    }
    function isOptionalAudio(value) {
      return value == null || (value.size() == 4 && isMediaFile(value) && isUnsignedInt(value.chunkCount));
    }

    // Records

    // Writing over a tombstone restores a record that was edited on another device.
    function isCreation() {
      return resource == null || 'isTombstone' in resource.data;
    }
    function isOwnRecord(data, id, orgId) {
      return data.ownerId == request.auth.uid
        && (resource == null
          || (resource.data.get('ownerId', orgId == null ? request.auth.uid : null) == request.auth.uid
            && resource.data.get('movedTo', null) == null))
        && data.id == id && isId(id)
        && data.orgId == orgId && data.workspace == (orgId == null ? 'private' : 'org')
        && isUnsignedInt(data.createdAt) && isUnsignedInt(data.updatedAt)
        && data.syncedAt == request.time
        && isTextList(data.lastWrites, 16, 80);
    }
    function changesOnly(data, editableFields, fixedFields) {
      let changeableFields = editableFields.concat(['updatedAt', 'syncedAt', 'lastWrites']);
      return isCreation()
        ? data.keys().hasOnly(
          changeableFields.concat(fixedFields).concat(['id', 'ownerId', 'workspace', 'orgId', 'createdAt']))
        : data.diff(resource.data).affectedKeys().hasOnly(changeableFields);
    }

    function isBusinessCard(card) {
      return card.size() == 6
        && isText(card.name, 200) && isText(card.title, 200) && isText(card.company, 200)
        && isText(card.phone, 200) && isText(card.email, 200) && isOptionalId(card.photoAttachmentId);
    }
    function isValidProfile(data) {
      return changesOnly(data, ['displayName', 'businessCard', 'templateId', 'currency'], [])
        && isText(data.displayName, 200)
        && isBusinessCard(data.businessCard)
        && isTemplateId(data.templateId)
        && data.currency.matches('[A-Z]{3}');
    }
    function isValidNote(data) {
      return changesOnly(data,
          ['title', 'scenario', 'source', 'body', 'clientId', 'durationMs', 'deletedAt', 'timeZone', 'tags',
            'markers', 'audio', 'speakerNames'],
          ['status', 'remoteUrl', 'suggestedTitle', 'transcriptVersion', 'outputsVersion', 'isHandedOver'])
        && (!isCreation()
          || (data.status == 'local' && data.remoteUrl == null && data.suggestedTitle == null
            && data.transcriptVersion == 0 && data.outputsVersion == 0))
        && isText(data.title, 200)
        && data.scenario in ['lecture', 'meeting', 'visit', 'memo', 'imported']
        && data.source in ['mic', 'card', 'watch', 'import']
        && isText(data.body, 200000)
        && isOptionalId(data.clientId)
        && isUnsignedInt(data.durationMs)
        && (data.deletedAt == null || isUnsignedInt(data.deletedAt))
        && isRequiredText(data.timeZone, 64)
        && isTextList(data.tags, 30, 40)
        && isList(data.markers, 300)
        && isOptionalAudio(data.audio)
        && data.speakerNames is map
        && data.get('isHandedOver', true) == true;
    }
    function isValidAttachment(data) {
      return changesOnly(data,
          ['extension', 'mime', 'sizeBytes', 'kind', 'fileName', 'atMs'],
          ['noteId', 'productId', 'remoteUrl', 'textStatus'])
        && (!isCreation() || (data.remoteUrl == null && data.textStatus == 'none'))
        && isMediaFile(data)
        && isOptionalId(data.noteId) && isOptionalId(data.productId)
        && data.kind in ['image', 'pdf', 'doc', 'text']
        && isRequiredText(data.fileName, 200)
        && (data.atMs == null || isUnsignedInt(data.atMs));
    }
    function isValidTodo(data) {
      return changesOnly(data, ['text', 'startMs', 'done', 'dueDate', 'assignee', 'origin'], ['noteId'])
        && isId(data.noteId)
        && isRequiredText(data.text, 1000)
        && isUnsignedInt(data.startMs)
        && data.done is bool
        && isOptionalDate(data.dueDate)
        && isOptionalText(data.assignee, 200)
        && data.origin in ['ai', 'user'];
    }
    function isValidCorrection(data) {
      return changesOnly(data, ['segmentId', 'text', 'speaker'], ['noteId'])
        && isId(data.noteId) && isId(data.segmentId)
        && isOptionalText(data.text, 5000)
        && isOptionalText(data.speaker, 200);
    }
    function isValidClient(data) {
      return changesOnly(data,
          ['name', 'phone', 'email', 'company', 'status', 'needs', 'preferredAreas', 'budgetMin', 'budgetMax',
            'customFields', 'nextFollowUpAt', 'templateId'],
          ['assigneeId', 'inPool', 'unitPath', 'reassignedAt', 'lastFollowUpAt', 'noReplyCount', 'riskScore',
            'priority'])
        && (!isCreation()
          || (data.assigneeId == null && data.inPool == false && data.unitPath == []
            && data.reassignedAt == null && data.lastFollowUpAt == null && data.noReplyCount == 0
            && data.riskScore == 0 && data.priority == 'low'))
        && isRequiredText(data.name, 200)
        && isOptionalText(data.phone, 200) && isOptionalText(data.email, 200) && isOptionalText(data.company, 200)
        && data.status in ['lead', 'active', 'won', 'lost']
        && isText(data.needs, 10000)
        && isTextList(data.preferredAreas, 50, 200)
        && isOptionalDecimal(data.budgetMin) && isOptionalDecimal(data.budgetMax)
        && data.customFields is map
        && isOptionalDate(data.nextFollowUpAt)
        && isTemplateId(data.templateId);
    }
    function isValidFollowUp(data) {
      return changesOnly(data, ['noteId', 'kind', 'outcome', 'summary', 'at', 'nextAt'], ['clientId', 'authorId'])
        && isId(data.clientId)
        && data.authorId == request.auth.uid
        && isOptionalId(data.noteId)
        && data.kind in ['call', 'visit', 'message', 'other']
        && data.outcome in ['replied', 'no_reply']
        && isText(data.summary, 5000)
        && isUnsignedInt(data.at)
        && isOptionalDate(data.nextAt);
    }
    function isValidSuggestionDecision(data) {
      return changesOnly(data, ['clientId', 'noteId', 'fieldKey', 'value', 'quote', 'startMs', 'decision'], [])
        && isId(data.clientId) && isId(data.noteId)
        && isText(data.fieldKey, 200)
        && (isText(data.value, 2000) || isTextList(data.value, 100, 200))
        && isText(data.quote, 2000)
        && isUnsignedInt(data.startMs)
        && data.decision in ['accepted', 'dismissed'];
    }
    function isValidProduct(data) {
      return changesOnly(data,
          ['name', 'category', 'area', 'price', 'availability', 'attributes', 'description', 'templateId'], [])
        && isRequiredText(data.name, 200)
        && isText(data.category, 200)
        && isOptionalText(data.area, 200)
        && isOptionalDecimal(data.price)
        && data.availability in ['available', 'sold', 'withdrawn']
        && data.attributes is map
        && isText(data.description, 10000)
        && isTemplateId(data.templateId);
    }
    function isValidFieldDef(data) {
      return changesOnly(data, ['scope', 'templateId', 'key', 'label', 'type', 'options', 'required', 'order'], [])
        && data.scope in ['client', 'product']
        && isTemplateId(data.templateId)
        && isId(data.key)
        && isRequiredText(data.label, 200)
        && data.type in ['text', 'number', 'date', 'select', 'multiselect']
        && isTextList(data.options, 100, 200)
        && data.required is bool
        && data.order is int;
    }
    function isValidSkill(data) {
      return changesOnly(data, ['name', 'prompt', 'outputFormat'], [])
        && isRequiredText(data.name, 200)
        && isRequiredText(data.prompt, 2000)
        && data.outputFormat in ['markdown', 'list', 'table'];
    }

    // Private workspaces

    match /users/{userId} {
      function isUser() {
        return request.auth != null && request.auth.uid == userId;
      }
      function isValidPrivateRecord(collection, data) {
        return (collection == 'notes' && isValidNote(data))
          || (collection == 'attachments' && isValidAttachment(data))
          || (collection == 'todos' && isValidTodo(data))
          || (collection == 'corrections' && isValidCorrection(data))
          || (collection == 'clients' && isValidClient(data))
          || (collection == 'followUps' && isValidFollowUp(data))
          || (collection == 'suggestionDecisions' && isValidSuggestionDecision(data))
          || (collection == 'products' && isValidProduct(data))
          || (collection == 'fieldDefs' && isValidFieldDef(data))
          || (collection == 'skills' && isValidSkill(data));
      }

      allow get: if isUser();
      allow create, update: if isUser()
        && isOwnRecord(request.resource.data, 'profile', null)
        && isValidProfile(request.resource.data);

      match /{collection}/{id} {
        allow read: if isUser() && collection in [
          'notes', 'attachments', 'todos', 'corrections', 'clients', 'followUps', 'suggestionDecisions',
          'products', 'fieldDefs', 'skills', 'transcripts', 'aiOutputs', 'attachmentTexts', 'jobs',
          'entitlements', 'creditLedger', 'assistantMessages', 'organizationLinks', 'accessChanges', 'syncState'
        ];
        allow create, update: if isUser()
          && isOwnRecord(request.resource.data, id, null)
          && isValidPrivateRecord(collection, request.resource.data);
      }
    }

    // Organisations

    match /organizations/{orgId} {
      function getPath(collection, id) {
        return /databases/$(database)/documents/organizations/$(orgId)/$(collection)/$(id);
      }
      function getMembership() {
        return get(getPath('memberships', request.auth.uid)).data;
      }
      // A removed member's tombstone has no role.
      function hasRole(roles) {
        return request.auth != null && getMembership().get('role', null) in roles;
      }
      function isMember() {
        return hasRole(['member', 'manager', 'admin']);
      }
      function canReadClient(client) {
        return hasRole(['admin'])
          || (hasRole(['manager']) && getMembership().unitId in client.unitPath)
          || client.assigneeId == request.auth.uid
          || client.inPool == true;
      }
      function ownsParent(collection, id) {
        return get(getPath(collection, id)).data.ownerId == request.auth.uid;
      }
      function ownsAttachmentParent(data) {
        return data.noteId == null
          ? ownsParent('products', data.productId)
          : (data.productId == null && ownsParent('notes', data.noteId));
      }
      // A note enters an organisation by a move and a client by a callable; a removed note can be restored.
      function isValidOrganizationRecord(collection, data) {
        return (collection == 'notes' && resource != null && isValidNote(data))
          || (collection == 'attachments' && ownsAttachmentParent(data) && isValidAttachment(data))
          || (collection == 'todos' && ownsParent('notes', data.noteId) && isValidTodo(data))
          || (collection == 'corrections' && ownsParent('notes', data.noteId) && isValidCorrection(data))
          || (collection == 'clients' && !isCreation() && isValidClient(data))
          || (collection == 'products' && isValidProduct(data));
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if collection in [
          'units', 'memberships', 'fieldDefs', 'products', 'notes', 'attachments', 'todos', 'corrections',
          'transcripts', 'aiOutputs', 'attachmentTexts', 'syncState'
        ] && isMember();
        allow create, update: if isMember()
          && isOwnRecord(request.resource.data, id, orgId)
          && isValidOrganizationRecord(collection, request.resource.data);
      }
      match /clients/{clientId} {
        allow get: if isMember() && resource == null;
        allow read: if isMember() && canReadClient(resource.data);
      }
      match /followUps/{followUpId} {
        allow get: if isMember() && resource == null;
        allow read: if isMember() && canReadClient(get(getPath('clients', resource.data.clientId)).data);
      }
      match /assignments/{assignmentId} {
        allow read: if isMember() && canReadClient(get(getPath('clients', resource.data.clientId)).data);
      }
      match /settings/invitation {
        allow get: if hasRole(['manager', 'admin']);
      }
    }
  }
}
