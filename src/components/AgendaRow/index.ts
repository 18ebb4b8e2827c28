export { AgendaRow } from './AgendaRow';
export { useAgendaSheet } from './useAgendaSheet';
