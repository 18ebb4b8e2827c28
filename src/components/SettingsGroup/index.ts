export { SettingsGroup } from './SettingsGroup';
