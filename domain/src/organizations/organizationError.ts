import { defineErrors } from '../common';
import { MAX_MEMBERSHIP_COUNT, MAX_UNIT_DEPTH } from './organization';
import { MAX_UNIT_COUNT } from './units';

export const createOrganizationError = defineErrors({
  claim_limit_reached: 'Claim limit reached',
  already_claimed: 'Already claimed',
  claim_unconfirmed: "The connection dropped. If your claim arrived, you'll find the client under Assigned.",
  connection_required: "This needs a connection. Try again when you're online.",
  invite_code_unknown: "That code isn't valid. Check it, or ask for the current one.",
  last_admin: 'An organisation needs an admin. Make someone else an admin first.',
  member_not_found: 'That person is no longer in this organisation.',
  membership_limit_reached: `You can be in at most ${MAX_MEMBERSHIP_COUNT} organisations. Leave one first.`,
  merge_outdated: 'One of these clients has just changed. Check them and try again.',
  organization_not_empty: 'Remove the other members before you delete the organisation.',
  unit_too_deep: `Units can be at most ${MAX_UNIT_DEPTH} levels deep.`,
  unit_limit_reached: `An organisation can have at most ${MAX_UNIT_COUNT} units.`,
  unit_name_taken: 'Another unit here already has this name.',
  unit_has_children: 'Delete the units inside this one first.',
  unit_has_members: 'Move the members of this unit first.',
  note_already_moved: "A note that is in an organisation can't be moved out of it.",
  note_processing: 'This note is being processed. Move it when that has finished.',
  note_requires_wifi: "This note's files upload only on Wi-Fi. Connect to Wi-Fi, or change that under Me.",
  note_media_missing: "Some of this note's files are only on the device that added them. Move it from there.",
});
